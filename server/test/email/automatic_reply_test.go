package email_test

import (
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/test/fakes"
	"karwan/test/standin/email"
	"karwan/test/testserver"
)

func startWithAutoSend(t *testing.T) (*fixture, *fakes.ReplyModel) {
	replyModel := fakes.NewReplyModel("answer", 0.99)
	f := startUnconnected(t, func(settings *testserver.Settings) { settings.Options.ReplyModel = replyModel })
	f.connect()
	f.Admin.Patch("/channels/"+f.channel.ID.String(), api.ChannelPatch{AutoSend: new(true)}).RequireSuccess()
	return f, replyModel
}

func TestAutomaticReply_IsMarkedAutoSubmitted(t *testing.T) {
	f, _ := startWithAutoSend(t)

	f.receiveMail(fromField, "question")
	f.WaitForText("answer")

	require.Equal(t, "auto-replied", f.provider.GetLastSubmittedHeader().Get("Auto-Submitted"))
}

func TestAutomaticReply_IsNotWrittenForAutomatedMail(t *testing.T) {
	f, replyModel := startWithAutoSend(t)

	f.appendMail(email.Inbox, buildBounce("other@example.com"))
	f.receiveMail(fromField+"Auto-Submitted: auto-replied\n", "out of office")
	f.receiveMail("From: "+ownAddress+"\n", "note to self")
	f.WaitForIdle()

	require.Empty(t, replyModel.ListQuestions())
	require.Nil(t, f.provider.GetLastSubmittedHeader())
}

func TestAutomaticReply_StopsAnsweringUnmarkedResponder(t *testing.T) {
	const expectedReplyCount = 5
	f, replyModel := startWithAutoSend(t)

	for index := range expectedReplyCount + 1 {
		replyModel.SetReply("answer "+strconv.Itoa(index), 0.99)
		f.receiveMail(fromField, "ticket "+strconv.Itoa(index))
		f.WaitForIdle()
	}

	require.Len(t, f.provider.ListMessages(customer), expectedReplyCount)
}
