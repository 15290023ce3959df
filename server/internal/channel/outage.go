package channel

import (
	"context"
	"slices"

	"karwan/api"
	"karwan/internal/model"
)

// OutageCodes are the errors of a channel whose listener keeps retrying. No error of ClassReconnect may use them.
var OutageCodes = []api.ErrorCode{api.ErrorCodeHostUnreachable, api.ErrorCodePlatformUnavailable}

// HasOutage reports whether row has an error that ends by itself when the platform answers again.
func HasOutage(row model.Channel) bool {
	return slices.Contains(OutageCodes, api.ToValue(row.LastError))
}

// ReportOutage sets a connected channel's status to error, with one of OutageCodes.
func (r *Registry) ReportOutage(ctx context.Context, failed model.Channel, failure *Error) error {
	code := api.ErrorCodePlatformUnavailable
	if failure.Code == api.ErrorCodeHostUnreachable || failure.Code == api.ErrorCodeTLSFailed {
		code = api.ErrorCodeHostUnreachable
	}
	return r.setError(ctx, failed, NewError(ClassRetryable, code, "%v", failure), nil)
}

// ClearOutage sets the status of a channel that has an outage back to connected.
func (r *Registry) ClearOutage(ctx context.Context, recovered model.Channel) error {
	result := r.DB.WithContext(ctx).Raw(`
		UPDATE channels SET status = 'connected', last_error = NULL
		WHERE id = ? AND last_error IN ? AND credentials_updated_at = ? RETURNING *`,
		recovered.ID, OutageCodes, recovered.CredentialsUpdatedAt).Scan(&recovered)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	r.Logger.Info("channel recovered from an outage", "channelId", recovered.ID)
	r.PublishStatus(ctx, recovered)
	return nil
}
