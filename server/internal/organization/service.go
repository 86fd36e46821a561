package organization

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/apitypes"
	"ringwell/internal/apperror"
)

// Service gives signed-in users their own profile and their colleagues.
type Service struct {
	db           *gorm.DB
	capabilities *apitypes.Capabilities
}

// NewService returns a Service that reports capabilities in every profile.
func NewService(db *gorm.DB, capabilities *apitypes.Capabilities) *Service {
	return &Service{db: db, capabilities: capabilities}
}

// GetProfile returns the user with their extensions, organization and usable company numbers.
func (s *Service) GetProfile(ctx context.Context, organizationID, userID uuid.UUID) (apitypes.User, error) {
	user, err := GetUser(ctx, s.db, organizationID, userID)
	if err != nil {
		return apitypes.User{}, err
	}
	profile := apitypes.User{
		ID:                 user.ID,
		OrgID:              user.OrganizationID,
		Name:               user.Name,
		Email:              user.Email,
		DepartmentID:       user.DepartmentID,
		DefaultExtensionID: user.DefaultExtensionID,
		RingtoneID:         user.RingtoneID,
		ShowInRecents:      user.ShowInRecents,
		Capabilities:       *s.capabilities,
	}
	for _, load := range []func(context.Context, *apitypes.User) error{
		s.loadOrganization, s.loadDepartmentName, s.loadExtensions, s.loadCompanyNumbers,
	} {
		if err := load(ctx, &profile); err != nil {
			return apitypes.User{}, fmt.Errorf("load profile: %w", err)
		}
	}
	return profile, nil
}

func (s *Service) loadOrganization(ctx context.Context, profile *apitypes.User) error {
	organization, err := GetOrganization(ctx, s.db, profile.OrgID)
	profile.Organization = apitypes.UserOrganization{
		ID:                   organization.ID,
		Name:                 organization.Name,
		Region:               organization.Region,
		TimeZone:             organization.TimeZone,
		TranscriptionEnabled: organization.TranscriptionEnabled,
	}
	return err
}

func (s *Service) loadDepartmentName(ctx context.Context, profile *apitypes.User) error {
	if profile.DepartmentID == nil {
		return nil
	}
	department, err := gorm.G[Department](s.db).Where("id = ?", *profile.DepartmentID).Take(ctx)
	profile.DepartmentName = &department.Name
	return err
}

func (s *Service) loadExtensions(ctx context.Context, profile *apitypes.User) error {
	extensions, err := listExtensionSummaries(ctx, s.db, "owner_user_id = ?", profile.ID)
	profile.ExtensionIds = make([]uuid.UUID, len(extensions))
	profile.Extensions = make([]apitypes.UserExtension, len(extensions))
	for index, extension := range extensions {
		profile.ExtensionIds[index] = extension.ID
		profile.Extensions[index] = apitypes.UserExtension{ID: extension.ID, Number: extension.Number, DepartmentName: extension.DepartmentName}
	}
	return err
}

func (s *Service) loadCompanyNumbers(ctx context.Context, profile *apitypes.User) error {
	numbers, err := ListUsableCompanyNumbers(ctx, s.db, profile.OrgID, profile.ID)
	profile.CompanyNumbers = make([]apitypes.CompanyNumber, len(numbers))
	for index, number := range numbers {
		profile.CompanyNumbers[index] = apitypes.CompanyNumber{E164: number.E164, Label: number.Label}
	}
	return err
}

// UpdateSettings applies the fields that update sets. The default extension must belong to userID.
func (s *Service) UpdateSettings(ctx context.Context, userID uuid.UUID, update apitypes.UserUpdate) error {
	result := s.db.WithContext(ctx).Exec(`
		UPDATE users SET
			default_extension_id = coalesce(@extensionID, default_extension_id),
			ringtone_id = coalesce(@ringtoneID, ringtone_id),
			show_in_recents = coalesce(@showInRecents, show_in_recents)
		WHERE id = @userID AND (CAST(@extensionID AS uuid) IS NULL
			OR EXISTS (SELECT FROM extensions WHERE id = @extensionID AND owner_user_id = @userID))`,
		map[string]any{
			"userID":        userID,
			"extensionID":   update.DefaultExtensionID,
			"ringtoneID":    update.RingtoneID,
			"showInRecents": update.ShowInRecents,
		})
	if result.Error != nil {
		return fmt.Errorf("update user settings: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.ErrNotFound.WithMessagef("defaultExtensionId is not an extension of this user")
	}
	return nil
}

// ListColleagues returns the users of organizationID by name, deactivated ones included.
func (s *Service) ListColleagues(ctx context.Context, organizationID uuid.UUID) ([]apitypes.Colleague, error) {
	users, err := ListUsers(ctx, s.db, organizationID)
	colleagues := make([]apitypes.Colleague, len(users))
	for index, user := range users {
		colleagues[index] = apitypes.Colleague{
			ID:             user.ID,
			Name:           user.Name,
			Email:          user.Email,
			DepartmentName: user.DepartmentName,
			Extensions:     user.GetExtensionNumbers(),
			IsActive:       user.IsActive,
		}
	}
	return colleagues, err
}
