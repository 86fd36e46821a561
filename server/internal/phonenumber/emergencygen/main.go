// Command emergencygen writes the emergency number pattern of each region as JSON.
// The app needs them offline, and its libphonenumber port has no short-number metadata.
package main

import (
	"encoding/json"
	"fmt"
	"log"
	"os"

	"github.com/nyaruka/phonenumbers"

	"ringwell/internal/phonenumber"
)

func main() {
	if len(os.Args) != 2 {
		log.Fatal("usage: emergencygen OUTPUT_FILE")
	}
	if err := writePatterns(os.Args[1]); err != nil {
		log.Fatal(err)
	}
}

func writePatterns(outputPath string) error {
	collection, err := phonenumbers.ShortNumberMetadataCollection()
	if err != nil {
		return fmt.Errorf("load short-number metadata: %w", err)
	}
	patternsByRegion := map[string]string{}
	for _, metadata := range collection.GetMetadata() {
		pattern := metadata.GetEmergency().GetNationalNumberPattern()
		if phonenumber.IsEmergency(phonenumber.CrisisLineNumber, metadata.GetId()) {
			pattern += "|" + phonenumber.CrisisLineNumber
		}
		if pattern != "" {
			patternsByRegion[metadata.GetId()] = pattern
		}
	}
	content, err := json.MarshalIndent(patternsByRegion, "", "  ")
	if err != nil {
		return fmt.Errorf("encode patterns: %w", err)
	}
	return os.WriteFile(outputPath, append(content, '\n'), 0o600)
}
