package contacts

import (
	"context"
	"fmt"
	"io"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/apitypes"
	"ringwell/internal/apperror"
	"ringwell/internal/auth"
	"ringwell/internal/contactfile"
)

// The limits of one import.
const (
	MaxImportBytes    = 20 << 20
	MaxImportRowCount = 50_000
)

const importBatchSize = 1000

// The errors that refuse a whole file.
var (
	ErrImportTooLarge    = apperror.New(apperror.KindTooLarge, "import_too_large", "file exceeds the limit of 20 MiB")
	ErrImportTooManyRows = apperror.New(apperror.KindTooLarge, "import_too_many_rows", "file exceeds the limit of 50,000 rows")
	ErrImportFormat      = apperror.New(apperror.KindInvalid, "import_format_unknown", "file is neither a vCard nor a CSV file with known column names")
)

// Import adds the entries of a vCard or CSV file to actor's personal contacts. An entry that cannot be
// read, or that adds nothing to a contact that actor can see, is skipped and does not stop the rest.
func (s *Service) Import(ctx context.Context, actor auth.Actor, file io.Reader) (apitypes.ContactImportResult, error) {
	entries, err := readEntries(file)
	if err != nil {
		return apitypes.ContactImportResult{}, err
	}
	region, err := s.getRegion(ctx, actor)
	if err != nil {
		return apitypes.ContactImportResult{}, err
	}
	candidates := make([]importCandidate, len(entries))
	for index, entry := range entries {
		fields, row := convertEntry(entry, region)
		candidates[index] = importCandidate{contact: s.newPersonalContact(actor, uuid.New(), fields, region), row: row}
	}
	if err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return insertCandidates(tx, actor, candidates) }); err != nil {
		return apitypes.ContactImportResult{}, fmt.Errorf("import %d contacts: %w", len(candidates), err)
	}
	s.bus.SendToUser(actor.UserID, EventContactsChanged, nil)
	return summarizeImport(candidates), nil
}

type importCandidate struct {
	contact Contact
	// row has an empty Reason when the entry is imported whole.
	row apitypes.ContactImportRow
}

func readEntries(file io.Reader) ([]contactfile.Entry, error) {
	content, err := io.ReadAll(io.LimitReader(file, MaxImportBytes+1))
	if err != nil {
		return nil, apperror.NewInvalidField("file", "could not be read to its end")
	}
	if len(content) > MaxImportBytes {
		return nil, ErrImportTooLarge
	}
	sequence, err := contactfile.Read(content)
	if err != nil {
		return nil, ErrImportFormat
	}
	var entries []contactfile.Entry
	for entry := range sequence {
		if len(entries) == MaxImportRowCount {
			return nil, ErrImportTooManyRows
		}
		entries = append(entries, entry)
	}
	return entries, nil
}

// insertCandidates marks the duplicates among candidates and inserts the rest.
func insertCandidates(tx *gorm.DB, actor auth.Actor, candidates []importCandidate) error {
	// The counter is locked first, so that simultaneous imports see each other's contacts.
	lastRevision, err := allocateRevisions(tx, actor.OrganizationID, len(candidates))
	if err != nil {
		return err
	}
	var existing []Contact
	err = tx.Select("first_name", "last_name", "company", "phones", "emails", "notes").
		Where(VisibleTo(actor.OrganizationID, actor.UserID)).Find(&existing).Error
	if err != nil {
		return err
	}
	known := duplicateIndex{}
	for _, contact := range existing {
		known.add(&contact.Fields)
	}
	var added []*Contact
	for index := range candidates {
		candidate := &candidates[index]
		if !candidate.row.IsImported {
			continue
		}
		if known.contains(&candidate.contact.Fields) {
			candidate.row.IsImported, candidate.row.Reason = false, apitypes.ContactImportReasonDuplicate
			continue
		}
		known.add(&candidate.contact.Fields)
		candidate.contact.Revision = lastRevision - int64(len(candidates)-1-index)
		added = append(added, &candidate.contact)
	}
	return tx.CreateInBatches(added, importBatchSize).Error
}

func summarizeImport(candidates []importCandidate) apitypes.ContactImportResult {
	result := apitypes.ContactImportResult{Rows: []apitypes.ContactImportRow{}}
	for _, candidate := range candidates {
		if candidate.row.IsImported {
			result.ImportedCount++
		} else {
			result.SkippedCount++
		}
		if candidate.row.Reason != "" {
			result.Rows = append(result.Rows, candidate.row)
		}
	}
	return result
}
