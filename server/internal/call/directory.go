package call

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ringwell/internal/apperror"
	"ringwell/internal/call/pbx"
	"ringwell/internal/organization"
	"ringwell/internal/reachability"
)

// directory looks up the colleagues of one organization for the duration of one request.
type directory struct {
	db           *gorm.DB
	now          time.Time
	hasTrunk     bool
	organization organization.Organization
	settings     pbx.Organization
}

// colleague is an active user with the extension that a call would reach.
type colleague struct {
	UserID         uuid.UUID
	Name           string
	ExtensionID    uuid.UUID
	Extension      string
	Department     string
	IsDoNotDisturb bool
	// MobileNumber is empty unless calls also ring it.
	MobileNumber string
}

func (c colleague) toParty() pbx.Party {
	return pbx.Party{UserID: c.UserID, ExtensionID: c.ExtensionID, Name: c.Name, Number: c.Extension}
}

func (s *Service) loadDirectory(ctx context.Context, organizationID uuid.UUID) (*directory, error) {
	loaded, err := organization.GetOrganization(ctx, s.db, organizationID)
	if err != nil {
		return nil, err
	}
	settings := pbx.Organization{
		ID:                     loaded.ID,
		IsTranscriptionEnabled: loaded.TranscriptionEnabled,
		Timeouts:               s.getTimeouts(loaded.ID),
	}
	return &directory{db: s.db, now: s.clock.Now(), hasTrunk: s.hasTrunk, organization: loaded, settings: settings}, nil
}

// listColleagues returns each active user who matches condition, which may name users and extensions, once.
// Of several matching extensions it prefers the user's default.
func (d *directory) listColleagues(ctx context.Context, condition clause.Expr) ([]colleague, error) {
	colleagues, err := gorm.G[colleague](d.db).Raw(`
		SELECT DISTINCT ON (users.name, users.id)
			users.id AS user_id, users.name, extensions.id AS extension_id, extensions.number AS extension,
			departments.name AS department, ? AS is_do_not_disturb,
			CASE WHEN rings_mobile THEN mobile_number END AS mobile_number
		FROM users
		LEFT JOIN extensions ON extensions.owner_user_id = users.id
		LEFT JOIN departments ON departments.id = coalesce(extensions.department_id, users.department_id)
		LEFT JOIN reachability_settings ON reachability_settings.user_id = users.id
		WHERE users.organization_id = ? AND users.is_active AND ?
		ORDER BY users.name, users.id, extensions.id = users.default_extension_id DESC, extensions.number`,
		reachability.IsDoNotDisturbAt(d.now), d.organization.ID, condition).Find(ctx)
	if err != nil {
		return nil, fmt.Errorf("list colleagues of organization %s: %w", d.organization.ID, err)
	}
	return colleagues, nil
}

// findRecipient returns the colleague who matches condition, or notFound.
func (d *directory) findRecipient(ctx context.Context, condition clause.Expr, notFound error) (pbx.Destination, error) {
	colleagues, err := d.listColleagues(ctx, condition)
	if err != nil {
		return pbx.Destination{}, err
	}
	if len(colleagues) == 0 {
		return pbx.Destination{}, notFound
	}
	recipient, err := d.buildRecipient(ctx, colleagues[0])
	return pbx.Destination{Recipient: &recipient}, err
}

func (d *directory) buildRecipients(ctx context.Context, colleagues []colleague) ([]pbx.Recipient, error) {
	recipients := make([]pbx.Recipient, len(colleagues))
	for index, called := range colleagues {
		var err error
		if recipients[index], err = d.buildRecipient(ctx, called); err != nil {
			return nil, err
		}
	}
	return recipients, nil
}

// buildRecipient omits a mobile that the dialing policy no longer permits; the app still rings.
func (d *directory) buildRecipient(ctx context.Context, called colleague) (pbx.Recipient, error) {
	recipient := pbx.Recipient{Party: called.toParty(), LineLabel: called.Department, IsDoNotDisturb: called.IsDoNotDisturb}
	if called.MobileNumber == "" {
		return recipient, nil
	}
	mobile, err := d.authorizeOutboundCall(ctx, called.UserID, "", called.MobileNumber)
	if _, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
		return recipient, nil
	}
	recipient.Mobile = &mobile
	return recipient, err
}
