package contactfile

import (
	"io"
	"iter"
	"mime/quotedprintable"
	"regexp"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding/htmlindex"
)

// go-vcard reads neither vCard 2.1's bare parameters, quoted-printable values and character sets, nor
// escaped semicolons. This file rewrites each content line into the subset of vCard 3.0 that it does read.

// literalSemicolon stands for an escaped semicolon while go-vcard handles a value.
const literalSemicolon = "\x1f"

const quotedPrintable = "QUOTED-PRINTABLE"

var (
	lineBreakReplacer = strings.NewReplacer("\r\r\n", "\n", "\r\n", "\n", "\r", "\n")
	escapeReplacer    = strings.NewReplacer(`\\`, `\\`, `\;`, literalSemicolon, `\N`, `\n`, `\:`, ":", `\"`, `"`, "\r\n", `\n`, "\n", `\n`)
	// importedLinePattern captures the name, parameters and value of the properties that a Card uses.
	importedLinePattern = regexp.MustCompile(`(?is)^((?:[\w-]+\.)?(?:N|FN|ORG|TEL|EMAIL|NOTE|X-ABLabel))((?:;(?:"[^"]*"|[^";:])*)*):(.*)$`)
)

// unfoldLines yields each content line of text with the number of its first physical line.
func unfoldLines(text string) iter.Seq2[int, string] {
	return func(yield func(int, string) bool) {
		var line []byte
		var isQuotedPrintable bool
		lineNumber, startLineNumber := 0, 0
		for physicalLine := range strings.SplitSeq(lineBreakReplacer.Replace(text), "\n") {
			lineNumber++
			switch {
			case isQuotedPrintable && line[len(line)-1] == '=' && !isKeywordLine(physicalLine, "END:VCARD"):
				line = append(line[:len(line)-1], physicalLine...)
			case len(line) > 0 && (strings.HasPrefix(physicalLine, " ") || strings.HasPrefix(physicalLine, "\t")):
				line = append(line, physicalLine[1:]...)
			default:
				if len(line) > 0 && !yield(startLineNumber, string(line)) {
					return
				}
				line, startLineNumber = append(line[:0], physicalLine...), lineNumber
				nameAndParameters, _, _ := strings.Cut(physicalLine, ":")
				isQuotedPrintable = strings.Contains(strings.ToUpper(nameAndParameters), quotedPrintable)
			}
		}
		if len(line) > 0 {
			yield(startLineNumber, string(line))
		}
	}
}

func isKeywordLine(line, keyword string) bool {
	// Files that were concatenated keep their byte order marks.
	return strings.EqualFold(strings.Trim(line, " \t\ufeff"), keyword)
}

// upgradeLine returns line as vCard 3.0 in UTF-8, or "" for a property that a Card does not use.
func upgradeLine(line string) (string, error) {
	match := importedLinePattern.FindStringSubmatch(line)
	if match == nil {
		return "", nil
	}
	name, value := match[1], match[3]
	var types []string
	var charset string
	var isQuotedPrintable bool
	for parameter := range strings.SplitSeq(strings.ReplaceAll(strings.ToUpper(match[2]), `"`, ""), ";") {
		key, parameterValue, hasKey := strings.Cut(parameter, "=")
		switch {
		case key == quotedPrintable || parameterValue == quotedPrintable:
			isQuotedPrintable = true
		case key == "CHARSET":
			charset = parameterValue
		case key == "TYPE" || !hasKey:
			types = append(types, strings.ReplaceAll(strings.TrimPrefix(parameter, "TYPE="), ":", ""))
		}
	}
	value, err := decodeValue(value, charset, isQuotedPrintable)
	if err != nil {
		return "", err
	}
	return name + ";TYPE=" + strings.Join(types, ",") + ":" + escapeReplacer.Replace(value), nil
}

func decodeValue(value, charset string, isQuotedPrintable bool) (string, error) {
	if isQuotedPrintable {
		decoded, err := io.ReadAll(quotedprintable.NewReader(strings.NewReader(strings.TrimSuffix(value, "="))))
		if err != nil {
			return "", ErrMalformed
		}
		value = string(decoded)
	}
	if charset != "" {
		encoding, err := htmlindex.Get(charset)
		if err != nil {
			return "", ErrEncoding
		}
		if value, err = encoding.NewDecoder().String(value); err != nil {
			return "", ErrEncoding
		}
	}
	if !utf8.ValidString(value) {
		return "", ErrEncoding
	}
	return value, nil
}
