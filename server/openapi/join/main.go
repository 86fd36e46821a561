// Command join merges the OpenAPI fragments of a directory into one document.
//
//	join FRAGMENT_DIRECTORY OUTPUT_FILE
package main

import (
	"bytes"
	"errors"
	"fmt"
	"log"
	"os"
	"path/filepath"

	"go.yaml.in/yaml/v3"
)

const (
	header       = "# Generated from the fragments in openapi/ by `go generate ./...`. DO NOT EDIT.\n"
	baseFileName = "base.yaml"
	// mergeDepth reaches paths.<path>.<method> and components.<section>.<name>.
	mergeDepth = 3
)

func main() {
	if len(os.Args) != 3 {
		log.Fatal("usage: join FRAGMENT_DIRECTORY OUTPUT_FILE")
	}
	if err := joinFragments(os.Args[1], os.Args[2]); err != nil {
		log.Fatal(err)
	}
}

func joinFragments(directory, outputPath string) error {
	document, err := readMapping(filepath.Join(directory, baseFileName))
	if err != nil {
		return err
	}
	paths, err := filepath.Glob(filepath.Join(directory, "*.yaml"))
	if err != nil {
		return err
	}
	for _, path := range paths {
		if filepath.Base(path) == baseFileName {
			continue
		}
		fragment, err := readMapping(path)
		if err != nil {
			return err
		}
		if err := mergeMappings(document, fragment, mergeDepth); err != nil {
			return fmt.Errorf("%s: %w", path, err)
		}
	}
	return writeDocument(outputPath, document)
}

func readMapping(path string) (*yaml.Node, error) {
	source, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	var document yaml.Node
	if err := yaml.Unmarshal(source, &document); err != nil {
		return nil, fmt.Errorf("%s: %w", path, err)
	}
	if len(document.Content) != 1 || document.Content[0].Kind != yaml.MappingNode {
		return nil, fmt.Errorf("%s: the top level must be a mapping", path)
	}
	return document.Content[0], nil
}

func mergeMappings(target, source *yaml.Node, depth int) error {
	if depth == 0 || target.Kind != yaml.MappingNode || source.Kind != yaml.MappingNode {
		return errors.New("already defined by another fragment")
	}
	for index := 0; index < len(source.Content); index += 2 {
		key, value := source.Content[index], source.Content[index+1]
		existing := findValue(target, key.Value)
		if existing == nil {
			target.Content = append(target.Content, key, value)
		} else if err := mergeMappings(existing, value, depth-1); err != nil {
			return fmt.Errorf("%s: %w", key.Value, err)
		}
	}
	return nil
}

func findValue(mapping *yaml.Node, key string) *yaml.Node {
	for index := 0; index < len(mapping.Content); index += 2 {
		if mapping.Content[index].Value == key {
			return mapping.Content[index+1]
		}
	}
	return nil
}

func writeDocument(path string, document *yaml.Node) error {
	output := bytes.NewBufferString(header)
	encoder := yaml.NewEncoder(output)
	encoder.SetIndent(2)
	if err := errors.Join(encoder.Encode(document), encoder.Close()); err != nil {
		return err
	}
	return os.WriteFile(path, output.Bytes(), 0o644)
}
