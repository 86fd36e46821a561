package httpapi

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"ringwell/internal/apitypes"
	"ringwell/internal/apperror"
	"ringwell/internal/database"
)

const readinessTimeout = 5 * time.Second

// HealthHandlers answers the probes of a load balancer or process supervisor.
type HealthHandlers struct {
	DB *gorm.DB
}

// CheckLiveness implements GET /health/live.
func (*HealthHandlers) CheckLiveness(context.Context, apitypes.CheckLivenessRequestObject) (apitypes.CheckLivenessResponseObject, error) {
	return apitypes.CheckLiveness204Response{}, nil
}

// CheckReadiness implements GET /health/ready.
func (h *HealthHandlers) CheckReadiness(ctx context.Context, _ apitypes.CheckReadinessRequestObject) (apitypes.CheckReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := database.Ping(ctx, h.DB); err != nil {
		return nil, fmt.Errorf("%w: %w", apperror.ErrUnavailable.WithMessagef("database is unreachable"), err)
	}
	return apitypes.CheckReadiness204Response{}, nil
}
