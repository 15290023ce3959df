// Package savedreply stores the replies that a team sends often, with their files.
package savedreply

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/database"
	"karwan/internal/infra"
	"karwan/internal/media"
	"karwan/internal/model"
)

// maxReplyCount bounds the list, which is one page that the app keeps offline.
const maxReplyCount = 300

type savedReply struct {
	ID             uuid.UUID
	OrganizationID uuid.UUID
	Title          string
	Text           string
	Attachments    []model.Attachment `gorm:"serializer:json"`
	CreatedBy      uuid.UUID
}

// Service manages saved replies.
type Service struct {
	infra.Resources
	Media *media.Store
}

// ListSavedReplies returns the organization's saved replies, sorted by title.
func (s *Service) ListSavedReplies(ctx context.Context, actor model.Actor) (api.SavedReplyList, error) {
	var replies []savedReply
	err := s.DB.WithContext(ctx).Where("organization_id = ?", actor.OrganizationID).Order("lower(title), id").Find(&replies).Error
	return api.SavedReplyList{Items: api.ToArray(replies, s.presentReply), NextCursor: database.NewEndCursor()}, err
}

// CreateSavedReply stores a saved reply that belongs to actor.
func (s *Service) CreateSavedReply(ctx context.Context, actor model.Actor, input api.SavedReplyInput) (api.SavedReply, error) {
	reply := savedReply{ID: model.NewID(), OrganizationID: actor.OrganizationID, CreatedBy: actor.UserID}
	err := s.changeReplies(ctx, actor, func(tx *gorm.DB) error {
		if err := checkReplyCount(tx, actor.OrganizationID); err != nil {
			return err
		}
		if err := s.applyInput(tx, &reply, input); err != nil {
			return err
		}
		return tx.Create(&reply).Error
	})
	return s.presentReply(reply), err
}

// UpdateSavedReply replaces a saved reply's title, text and files.
func (s *Service) UpdateSavedReply(ctx context.Context, actor model.Actor, replyID uuid.UUID, input api.SavedReplyInput) (api.SavedReply, error) {
	var presented api.SavedReply
	err := s.rewriteReply(ctx, actor, replyID, func(tx *gorm.DB, reply *savedReply) error {
		if err := s.applyInput(tx, reply, input); err != nil {
			return err
		}
		presented = s.presentReply(*reply)
		return tx.Select("*").Updates(reply).Error
	})
	return presented, err
}

// DeleteSavedReply deletes a saved reply. Messages that were sent from it keep their files.
func (s *Service) DeleteSavedReply(ctx context.Context, actor model.Actor, replyID uuid.UUID) error {
	return s.rewriteReply(ctx, actor, replyID, func(tx *gorm.DB, reply *savedReply) error {
		return tx.Delete(reply).Error
	})
}

// rewriteReply locks a saved reply that actor may change, releases its files and runs write.
func (s *Service) rewriteReply(ctx context.Context, actor model.Actor, replyID uuid.UUID, write func(*gorm.DB, *savedReply) error) error {
	return s.changeReplies(ctx, actor, func(tx *gorm.DB) error {
		locked := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate})
		reply, err := database.GetByID[savedReply](locked, "saved reply", actor.OrganizationID, replyID)
		if err != nil {
			return err
		}
		if !actor.IsManager() && reply.CreatedBy != actor.UserID {
			return apperror.New(api.ErrorCodeForbidden, "an agent may change only their own saved replies")
		}
		if err := s.Media.Release(tx, []any{reply.ID}); err != nil {
			return err
		}
		return write(tx, reply)
	})
}

func (s *Service) changeReplies(ctx context.Context, actor model.Actor, write func(*gorm.DB) error) error {
	if err := s.DB.WithContext(ctx).Transaction(write); err != nil {
		return err
	}
	s.Events.Publish(ctx, actor.OrganizationID, api.RealtimeEvent{Type: api.RealtimeEventTypeSavedRepliesUpdated})
	return nil
}

func (s *Service) applyInput(tx *gorm.DB, reply *savedReply, input api.SavedReplyInput) (err error) {
	if reply.Title, err = apperror.RequireText("title", input.Title); err != nil {
		return err
	}
	fileIDs := api.ToValue(input.FileIds)
	if reply.Text = strings.TrimSpace(input.Text); reply.Text == "" && len(fileIDs) == 0 {
		return apperror.NewForField("text", api.ErrorCodeMissingValue, "a saved reply needs text or fileIds")
	}
	reply.Attachments, err = s.Media.Retain(tx, reply.OrganizationID, reply.ID, fileIDs)
	return err
}

func checkReplyCount(tx *gorm.DB, organizationID uuid.UUID) error {
	var replyCount int64
	err := tx.Model(&savedReply{}).Where("organization_id = ?", organizationID).Count(&replyCount).Error
	if replyCount >= maxReplyCount {
		return apperror.New(api.ErrorCodeLimitReached, "an organization can have at most %d saved replies", maxReplyCount)
	}
	return err
}

func (s *Service) presentReply(reply savedReply) api.SavedReply {
	return api.SavedReply{
		ID:          reply.ID,
		Title:       reply.Title,
		Text:        reply.Text,
		Attachments: api.ToArray(reply.Attachments, s.Media.PresentAttachment),
		CreatedBy:   reply.CreatedBy,
	}
}
