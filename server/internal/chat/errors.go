package chat

import "ringwell/internal/apperror"

// Errors of conversations and memberships.
var (
	ErrConversationNotFound = apperror.New(apperror.KindNotFound, "conversation_not_found", "conversationId names no conversation of the actor")
	ErrUserNotFound         = apperror.New(apperror.KindNotFound, "user_not_found", "a user id names no active user of the organization")
	ErrCannotMessageSelf    = apperror.New(apperror.KindInvalid, "cannot_message_self", "a conversation needs a user other than the actor")
	ErrNotMember            = apperror.New(apperror.KindForbidden, "not_a_member", "actor is not an active member of the conversation")
	ErrInvitationRequired   = apperror.New(apperror.KindForbidden, "invitation_required", "actor was removed and must be added by a member")
	ErrTypeUnsupported      = apperror.New(apperror.KindInvalid, "conversation_type_unsupported", "operation does not apply to this conversation type")
	ErrTitleInvalid         = apperror.New(apperror.KindInvalid, "title_invalid", "title must have 3 to 50 characters for a channel, and at most 50 for a group")
	ErrChannelNameTaken     = apperror.New(apperror.KindConflict, "channel_name_taken", "title is the name of another channel")
	ErrGroupFull            = apperror.New(apperror.KindConflict, "group_full", "a group has at most 250 members")
)

// Errors of messages.
var (
	ErrMessageNotFound     = apperror.New(apperror.KindNotFound, "message_not_found", "messageId names no message that the actor may see")
	ErrReplyTargetNotFound = apperror.New(apperror.KindNotFound, "reply_target_not_found", "replyToMessageId names no visible message of the conversation")
	ErrMessageInvalid      = apperror.New(apperror.KindInvalid, "message_invalid", "message is invalid")
	ErrMessageEmpty        = apperror.New(apperror.KindInvalid, "message_empty", "body must not be blank")
	ErrMessageTooLong      = apperror.New(apperror.KindInvalid, "message_too_long", "body exceeds 10000 characters")
	ErrAttachmentInvalid   = apperror.New(apperror.KindInvalid, "attachment_invalid", "attachmentKeys does not match kind")
	ErrAudioTooLong        = apperror.New(apperror.KindInvalid, "audio_too_long", "durationSec exceeds 300")
	ErrClientIDConflict    = apperror.New(apperror.KindConflict, "client_id_conflict", "clientId was used in another conversation")
	ErrNotSender           = apperror.New(apperror.KindForbidden, "not_message_sender", "actor is not the sender of the message")
	ErrMessageImmutable    = apperror.New(apperror.KindConflict, "message_immutable", "message cannot be changed in this way")
	ErrReactionInvalid     = apperror.New(apperror.KindInvalid, "reaction_invalid", "emoji must be one emoji")
	ErrTooManyReactions    = apperror.New(apperror.KindConflict, "too_many_reactions", "a message has at most 20 different reactions")
)

// Errors of SMS threads.
var (
	ErrSMSNotConfigured         = apperror.New(apperror.KindConflict, "sms_not_configured", "server has no SMS carrier link")
	ErrMMSNotConfigured         = apperror.New(apperror.KindConflict, "mms_not_configured", "server has no MMS carrier link")
	ErrCompanyNumberNotAllowed  = apperror.New(apperror.KindForbidden, "company_number_not_allowed", "companyNumber is not a number that the actor may use")
	ErrUnknownCompanyNumber     = apperror.New(apperror.KindNotFound, "company_number_unknown", "no recipient of the text is a company number")
	ErrExternalNumberInvalid    = apperror.New(apperror.KindInvalid, "external_number_invalid", "externalNumbers contains an invalid number")
	ErrCommentNotAllowed        = apperror.New(apperror.KindInvalid, "comment_not_allowed", "kind comment requires a conversation of type sms_group")
	ErrCommentAttachment        = apperror.New(apperror.KindInvalid, "comment_attachment_not_allowed", "kind comment takes no attachmentKeys")
	ErrSMSTooLong               = apperror.New(apperror.KindInvalid, "sms_too_long", "body exceeds the 1600 characters of a text")
	ErrSMSAttachmentUnsupported = apperror.New(apperror.KindInvalid, "sms_attachment_unsupported", "the only attachment kind of a text is image")
	ErrOptedOut                 = apperror.New(apperror.KindConflict, "sms_opted_out", "a recipient opted out of texts from this company number")
	ErrRecipientUnreachable     = apperror.New(apperror.KindConflict, "sms_recipient_unreachable", "a recipient is withheld or alphanumeric and cannot receive texts")
	ErrTooManyRecipients        = apperror.New(apperror.KindConflict, "sms_too_many_recipients", "a text goes to at most 9 external numbers")
	ErrNothingToResend          = apperror.New(apperror.KindConflict, "nothing_to_resend", "message has no undelivered or unconfirmed recipient")
)
