package email_test

import (
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/test/standin/email"
)

func buildBounce(messageID string) string {
	return "From: MAILER-DAEMON@mx.example\nContent-Type: multipart/report; report-type=delivery-status; boundary=b\n\n" +
		"--b\nContent-Type: text/plain\n\nundeliverable\n--b\nContent-Type: message/delivery-status\n\nAction: failed\n" +
		"--b\nContent-Type: text/rfc822-headers\n\nMessage-ID: <" + messageID + ">\n--b--\n"
}

func TestSend_AnswersContactFormAtItsReplyToAddress(t *testing.T) {
	f := startConnected(t)
	received := f.receiveMail("From: form@website.example\nReply-To: "+customer.Email+"\n", "question")

	f.waitForStatus(f.Agent.SendText(received.ConversationID, "answer"), api.MessageStatusSent)

	require.Len(t, f.provider.ListMessages(customer), 1)
}

func TestSend_FailsWithReasonOfRefusal(t *testing.T) {
	f := startConnected(t)
	for expected, faults := range map[api.ErrorCode]email.Faults{
		api.ErrorCodeRecipientUnreachable: {RecipientError: &smtp.SMTPError{Code: 550, Message: "No such user"}},
		api.ErrorCodeMediaTooLarge:        {DataError: smtp.ErrDataTooLarge},
		api.ErrorCodeContentRejected:      {DataError: &smtp.SMTPError{Code: 554, Message: "Spam"}},
		api.ErrorCodeDeliveryUnknown:      {DropsConnectionAfterData: true},
	} {
		f.provider.SetFaults(faults)

		actual := f.waitForStatus(f.queueReply(), api.MessageStatusFailed)

		require.Equal(t, expected, api.ToValue(actual.FailureCode))
	}
}

func TestSend_RetriesAfterTemporaryRefusal(t *testing.T) {
	f := startConnected(t)
	f.provider.SetFaults(email.Faults{DataError: &smtp.SMTPError{Code: 451, Message: "Try again later"}})
	reply := f.queueReply()
	f.WaitForMessageWhere("attempt_count > 0")

	f.provider.SetFaults(email.Faults{})
	f.waitForStatus(reply, api.MessageStatusSent)

	require.Len(t, f.provider.ListMessages(customer), 1)
}

func TestSend_SetsChannelToErrorAfterPasswordChange(t *testing.T) {
	f := startConnected(t)
	f.provider.RevokeCredentials()

	f.queueReply()

	require.Equal(t, api.ErrorCodeCredentialsInvalid, api.ToValue(f.WaitForChannelStatus(f.channel.ID, api.ChannelStatusError).LastError))
}

func TestSend_TakesSentCopyAsProofOfUnknownOutcome(t *testing.T) {
	f := startConnected(t)
	f.provider.SetFaults(email.Faults{DropsConnectionAfterData: true})
	reply := f.waitForStatus(f.queueReply(), api.MessageStatusFailed)

	f.appendMail(email.Sent, "Message-ID: "+f.provider.GetLastSubmittedHeader().Get("Message-ID")+"\n\nanswer")
	f.waitForStatus(reply, api.MessageStatusSent)

	require.Len(t, f.Agent.ListMessages(reply.ConversationID), 2)
}

func TestSend_MarksBouncedMessageFailed(t *testing.T) {
	f := startConnected(t)
	reply := f.waitForStatus(f.queueReply(), api.MessageStatusSent)

	f.appendMail(email.Inbox, buildBounce(reply.ExternalID))

	require.Equal(t, api.ErrorCodeBounced, api.ToValue(f.waitForStatus(reply, api.MessageStatusFailed).FailureCode))
}
