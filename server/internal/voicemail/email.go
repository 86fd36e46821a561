package voicemail

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"ringwell/internal/call/pbx"
	"ringwell/internal/contacts"
	"ringwell/internal/mail"
	"ringwell/internal/phonenumber"
)

const emailTimeLayout = "Monday, January 2 at 3:04 PM MST"

type emailRecipient struct {
	Email    string
	Region   string
	TimeZone string
}

// enqueueEmail does nothing unless the user has turned the email on. voicemailSec is 0 without a voicemail.
func (s *Service) enqueueEmail(ctx context.Context, tx *gorm.DB, record pbx.Record, voicemailSec int) error {
	recipients, err := gorm.G[emailRecipient](tx).Raw(`
		SELECT users.email, organizations.region, organizations.time_zone
		FROM users
		JOIN organizations ON organizations.id = users.organization_id
		JOIN reachability_settings ON reachability_settings.user_id = users.id
		WHERE users.id = ? AND users.is_active AND emails_missed_calls`, record.User.UserID).Find(ctx)
	if err != nil {
		return fmt.Errorf("load email setting of user %s: %w", record.User.UserID, err)
	}
	if len(recipients) == 0 {
		return nil
	}
	message, err := composeEmail(ctx, tx, recipients[0], record, voicemailSec)
	if err != nil {
		return err
	}
	return s.mail.Enqueue(ctx, tx, message)
}

func composeEmail(ctx context.Context, tx *gorm.DB, recipient emailRecipient, record pbx.Record, voicemailSec int) (mail.Message, error) {
	location, err := time.LoadLocation(recipient.TimeZone)
	if err != nil {
		return mail.Message{}, fmt.Errorf("load time zone of organization %s: %w", record.OrganizationID, err)
	}
	caller, err := describeCaller(ctx, tx, record, recipient.Region)
	if err != nil {
		return mail.Message{}, err
	}
	message := mail.Message{
		To:         recipient.Email,
		Subject:    "Missed call from " + caller,
		Paragraphs: []string{fmt.Sprintf("You missed a call from %s on %s.", caller, record.StartedAt.In(location).Format(emailTimeLayout))},
		Footnote:   "You can turn these emails off in Ringwell under Settings.",
	}
	if voicemailSec > 0 {
		message.Subject = "Voicemail from " + caller
		message.Paragraphs = append(message.Paragraphs,
			fmt.Sprintf("They left a voicemail (%d:%02d). Open Calls in Ringwell to listen.", voicemailSec/60, voicemailSec%60))
	}
	return message, nil
}

// describeCaller returns the name that the called user sees, followed by the number.
func describeCaller(ctx context.Context, tx *gorm.DB, record pbx.Record, region string) (string, error) {
	caller := record.Remote
	switch {
	case caller.IsColleague():
		return caller.Name, nil
	case caller.Number == "":
		return "a private number", nil
	}
	contactName, err := contacts.FindName(ctx, tx, record.OrganizationID, record.User.UserID, caller.Number)
	number := phonenumber.Format(caller.Number, region)
	if name := cmp.Or(contactName, caller.Name); name != "" {
		return name + ", " + number, err
	}
	return number, err
}
