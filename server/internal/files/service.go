package files

import (
	"context"
	"errors"
	"fmt"
	"io"
	"syscall"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ringwell/internal/apperror"
	"ringwell/internal/auth"
	"ringwell/internal/clock"
)

// MaxSizeBytes is the size of the largest file.
const MaxSizeBytes = 100 << 20

// UnattachedLifetime is how long an upload waits for a message.
const UnattachedLifetime = 24 * time.Hour

const expiryBatchSize = 200

// Errors of uploads and downloads.
var (
	ErrTooLarge           = apperror.New(apperror.KindTooLarge, "file_too_large", "file exceeds 104857600 bytes")
	ErrMissing            = apperror.New(apperror.KindInvalid, "file_missing", `first part of the multipart body must be named "file"`)
	ErrUploadIncomplete   = apperror.New(apperror.KindInvalid, "upload_incomplete", "multipart body is malformed or ended early")
	ErrStorageFull        = apperror.New(apperror.KindUnavailable, "storage_full", "file directory has no free space")
	ErrNotFound           = apperror.New(apperror.KindNotFound, "file_not_found", "key names no file that the actor may read")
	ErrAttachmentNotFound = apperror.New(apperror.KindNotFound, "attachment_not_found", "attachment key is unknown, expired or already sent")
)

// Service stores files and their metadata. Who may read an attached file is decided by package chat.
type Service struct {
	db    *gorm.DB
	blobs *BlobStore
	clock clock.Clock
}

// NewService returns a Service that keeps content in blobs.
func NewService(db *gorm.DB, blobs *BlobStore, source clock.Clock) *Service {
	return &Service{db: db, blobs: blobs, clock: source}
}

// Upload is the argument of Store.
type Upload struct {
	OrganizationID uuid.UUID
	// UploaderID is nil for a file that a customer sent.
	UploaderID *uuid.UUID
	Name       string
	Content    io.Reader
}

// Store streams upload to the blob store. The file expires after UnattachedLifetime unless it is claimed.
func (s *Service) Store(ctx context.Context, upload Upload) (File, error) {
	file := File{
		ID:             uuid.New(),
		OrganizationID: upload.OrganizationID,
		UploaderID:     upload.UploaderID,
		Name:           sanitizeName(upload.Name),
		ExpiresAt:      new(s.clock.Now().Add(UnattachedLifetime)),
	}
	// The row comes first, so that DeleteExpired also removes the blob of an upload that a crash interrupted.
	db := s.db.WithContext(ctx)
	if err := db.Create(&file).Error; err != nil {
		return File{}, fmt.Errorf("create file: %w", err)
	}
	size, err := s.blobs.Write(file.ID, &uploadReader{source: upload.Content})
	if errors.Is(err, syscall.ENOSPC) || errors.Is(err, syscall.EDQUOT) {
		return File{}, fmt.Errorf("%w: %w", ErrStorageFull, err)
	}
	if err != nil {
		return File{}, err
	}
	file.SizeBytes = size
	if err := s.inspectContent(&file); err != nil {
		return File{}, err
	}
	return file, db.Select("content_type", "size_bytes", "width", "height").Updates(&file).Error
}

// Claim keeps an unexpired upload of uploaderID for a message that is stored in tx. A file is claimed once.
func (s *Service) Claim(ctx context.Context, tx *gorm.DB, uploaderID *uuid.UUID, id uuid.UUID) (File, error) {
	var file File
	result := tx.WithContext(ctx).Model(&file).Clauses(clause.Returning{}).
		Where("id = ? AND uploader_id IS NOT DISTINCT FROM ? AND expires_at > ?", id, uploaderID, s.clock.Now()).
		Update("expires_at", nil)
	if result.Error == nil && result.RowsAffected == 0 {
		return File{}, ErrAttachmentNotFound
	}
	return file, result.Error
}

// Release expires a claimed file whose message is deleted in tx.
func (s *Service) Release(ctx context.Context, tx *gorm.DB, id uuid.UUID) error {
	return tx.WithContext(ctx).Model(&File{ID: id}).Update("expires_at", s.clock.Now()).Error
}

// OpenContent returns file id without checking access. The caller closes the blob.
func (s *Service) OpenContent(ctx context.Context, id uuid.UUID) (File, *Blob, error) {
	return s.openFile(s.db.WithContext(ctx).Where("id = ?", id))
}

// OpenUpload returns file id if actor uploaded it and it is neither claimed nor expired. The caller closes the blob.
func (s *Service) OpenUpload(ctx context.Context, actor auth.Actor, id uuid.UUID) (File, *Blob, error) {
	return s.openFile(s.db.WithContext(ctx).Where("id = ? AND uploader_id = ? AND expires_at > ?", id, actor.UserID, s.clock.Now()))
}

func (s *Service) openFile(query *gorm.DB) (File, *Blob, error) {
	var file File
	if err := query.Take(&file).Error; errors.Is(err, gorm.ErrRecordNotFound) {
		return File{}, nil, ErrNotFound
	} else if err != nil {
		return File{}, nil, fmt.Errorf("load file: %w", err)
	}
	blob, err := s.blobs.Open(file.ID)
	return file, blob, err
}

// DeleteExpired removes unattached uploads past their lifetime, and the files of deleted messages.
func (s *Service) DeleteExpired(ctx context.Context) error {
	for {
		deletedCount, err := s.deleteExpiredBatch(ctx)
		if err != nil || deletedCount < expiryBatchSize {
			return err
		}
	}
}

func (s *Service) deleteExpiredBatch(ctx context.Context) (int, error) {
	var ids []uuid.UUID
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Model(&File{}).Clauses(clause.Locking{Strength: "UPDATE", Options: "SKIP LOCKED"}).
			Where("expires_at <= ?", s.clock.Now()).Limit(expiryBatchSize).Pluck("id", &ids).Error
		if err != nil || len(ids) == 0 {
			return err
		}
		for _, id := range ids {
			if err := s.blobs.Delete(id); err != nil {
				return err
			}
		}
		return tx.Delete(&File{}, "id IN ?", ids).Error
	})
	return len(ids), err
}

// uploadReader enforces MaxSizeBytes, and marks the errors of source as the client's.
type uploadReader struct {
	source    io.Reader
	sizeBytes int64
}

func (r *uploadReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.source.Read(buffer)
	r.sizeBytes += int64(byteCount)
	switch {
	case r.sizeBytes > MaxSizeBytes:
		return 0, ErrTooLarge
	case err == nil || errors.Is(err, io.EOF):
		return byteCount, err
	default:
		return byteCount, fmt.Errorf("%w: %w", ErrUploadIncomplete, err)
	}
}
