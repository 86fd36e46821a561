package chat

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ringwell/internal/database"
)

// ConsentChange is what an inbound text says about further texts to its sender.
type ConsentChange int

// The values of ConsentChange.
const (
	ConsentUnchanged ConsentChange = iota
	ConsentRevoked
	ConsentRestored
)

// IsOptedOut reports whether e164 has refused texts from companyNumber.
func (s *Service) IsOptedOut(ctx context.Context, organizationID uuid.UUID, companyNumber, e164 string) (bool, error) {
	return hasOptOut(s.db.WithContext(ctx), organizationID, companyNumber, []string{e164})
}

func hasOptOut(db *gorm.DB, organizationID uuid.UUID, companyNumber string, externalNumbers []string) (bool, error) {
	var optOutCount int64
	err := db.Model(&textOptOut{}).Where("organization_id = ? AND company_number = ? AND external_number = ANY(?)",
		organizationID, companyNumber, database.Array[string](externalNumbers)).Count(&optOutCount).Error
	if err != nil {
		return false, fmt.Errorf("look up opt-outs of company number %s: %w", companyNumber, err)
	}
	return optOutCount > 0, nil
}

// applyConsent records change for sender and the thread's company number, which affects every thread that has both.
func (t *transaction) applyConsent(sender string, change ConsentChange) error {
	if change == ConsentUnchanged {
		return nil
	}
	key := []any{t.conversation.OrganizationID, t.conversation.CompanyNumber, sender}
	var result *gorm.DB
	if change == ConsentRevoked {
		result = t.db.Clauses(clause.OnConflict{DoNothing: true}).Create(&textOptOut{
			OrganizationID: t.conversation.OrganizationID, CompanyNumber: t.conversation.CompanyNumber, ExternalNumber: sender,
		})
	} else {
		result = t.db.Where("organization_id = ? AND company_number = ? AND external_number = ?", key...).Delete(&textOptOut{})
	}
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	var memberships []Membership
	err := t.db.Joins("JOIN conversations ON id = conversation_id").Where("state IN ('active', 'pending')").
		Where("organization_id = ? AND company_number = ? AND external_numbers @> ARRAY[?::text]", key...).Find(&memberships).Error
	for _, membership := range memberships {
		t.publishConversation(membership.ConversationID, []uuid.UUID{membership.UserID})
	}
	return err
}
