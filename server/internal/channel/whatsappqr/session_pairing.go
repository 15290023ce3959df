package whatsappqr

import (
	"context"
	"errors"
	"time"

	"go.mau.fi/whatsmeow"

	"karwan/api"
	"karwan/internal/apperror"
)

// pairingDisplayName must name a common browser, or WhatsApp refuses to issue a typed code.
const pairingDisplayName = "Chrome (Linux)"

var errPairingReplaced = apperror.New(api.ErrorCodePairingExpired, "the pairing attempt expired or was replaced")

// pairDevice connects a new device, and publishes its codes until the phone has accepted one.
func (s *session) pairDevice(ctx context.Context, pairing *whatsappPairing) error {
	if err := s.saveHistoryCutoff(ctx); err != nil {
		return err
	}
	items, err := s.client.GetQRChannel(s.socketContext)
	if err != nil {
		return err
	}
	if err := s.connect(ctx); err != nil {
		return err
	}
	for err == nil {
		select {
		case item := <-items:
			if item.Event == whatsmeow.QRChannelSuccess.Event {
				return s.finishPairing(context.WithoutCancel(ctx))
			}
			err = s.publishCodes(ctx, pairing, item)
		case <-time.After(pollInterval):
			err = s.checkAttempt(ctx, pairing)
		case <-ctx.Done():
			err = ctx.Err()
		}
	}
	return err
}

func (s *session) publishCodes(ctx context.Context, pairing *whatsappPairing, item whatsmeow.QRChannelItem) (err error) {
	if item.Event != whatsmeow.QRChannelEventCode {
		return apperror.New(getPairingErrorCode(item), "pairing ended with event %q: %v", item.Event, item.Error)
	}
	// The first QR code is the sign that the connection can ask for a typed code.
	if pairing.Phone != "" && pairing.PairingCode == "" {
		if pairing.PairingCode, err = s.client.PairPhone(ctx, pairing.Phone, true, whatsmeow.PairClientChrome, pairingDisplayName); err != nil {
			return err
		}
	}
	pairing.State, pairing.QRCode = api.PairingStateWaiting, item.Code
	return s.updatePairing(ctx, pairing)
}

func getPairingErrorCode(item whatsmeow.QRChannelItem) api.ErrorCode {
	switch item.Event {
	case whatsmeow.QRChannelTimeout.Event:
		return api.ErrorCodePairingExpired
	case whatsmeow.QRChannelClientOutdated.Event:
		return api.ErrorCodeClientOutdated
	case whatsmeow.QRChannelEventPasskeyRequest, whatsmeow.QRChannelEventPasskeyResponse, whatsmeow.QRChannelScannedWithoutMultidevice.Event:
		return api.ErrorCodePairingUnsupported
	}
	return api.ErrorCodePlatformUnavailable
}

func (s *session) checkAttempt(ctx context.Context, pairing *whatsappPairing) error {
	current, err := s.findActivePairing(ctx, pairing.ChannelID)
	if err == nil && api.ToValue(current).AttemptID != pairing.AttemptID {
		return errPairingReplaced
	}
	return err
}

// finishPairing stores the device only after the channel has accepted its number.
func (s *session) finishPairing(ctx context.Context) error {
	s.deviceJID = s.device.GetJID()
	if err := s.completePairing(ctx, s.source, newProfile(s.deviceJID)); err != nil {
		return err
	}
	if err := s.saveDevice(ctx, s.source.ID, s.deviceJID); err != nil {
		return err
	}
	return s.deletePairing(ctx, s.source.ID)
}

// failPairing records cause, and removes a device that was linked but refused.
func (s *session) failPairing(ctx context.Context, pairing *whatsappPairing, cause error) error {
	s.Logger.Info("pairing ended without a linked device", "channelId", s.source.ID, "error", cause)
	pairing.State, pairing.QRCode, pairing.PairingCode, pairing.ErrorCode = api.PairingStateFailed, "", "", api.ErrorCodePlatformUnavailable
	if refusal, ok := errors.AsType[*apperror.Error](cause); ok {
		pairing.ErrorCode = refusal.Code
	}
	return errors.Join(s.logOut(), s.updatePairing(ctx, pairing))
}
