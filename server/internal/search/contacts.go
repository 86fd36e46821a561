package search

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ringwell/internal/apitypes"
	"ringwell/internal/contacts"
)

func (s *Service) searchContacts(ctx context.Context, r *request) (section apitypes.ContactSearchSection, err error) {
	var ids []uuid.UUID
	err = s.runWithCustomPlans(ctx, func(db *gorm.DB) error {
		// A name that contains the query as typed ranks above a match in another field.
		order := gorm.Expr("strpos(lower(first_name || ' ' || last_name), lower(?)) = 0, lower(first_name), lower(last_name), id", r.text)
		return matchContacts(db, r).Order(clause.OrderBy{Expression: order}).
			Offset(int(r.cursor.ordinal)).Limit(r.pageSize+1).Pluck("id", &ids).Error
	})
	if err != nil {
		return section, fmt.Errorf("search contacts: %w", err)
	}
	ids, section.NextCursor = cutPage(ids, r.pageSize, func(uuid.UUID) cursor { return cursor{ordinal: r.cursor.ordinal + int64(r.pageSize)} })
	section.Items, err = s.contacts.FindByIDs(ctx, r.actor, ids)
	return section, err
}

func matchContacts(db *gorm.DB, r *request) *gorm.DB {
	return db.Table("contacts").Where(contacts.VisibleTo(r.actor.OrganizationID, r.actor.UserID)).
		Where("contacts.search_vector @@ ?::tsquery", r.tsquery)
}
