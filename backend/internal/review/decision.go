package review

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hoverspot/internal/account"
	"hoverspot/internal/apperror"
	"hoverspot/internal/jobs"
	"hoverspot/internal/mail"
	"hoverspot/internal/spot"
	"hoverspot/internal/textfield"
)

// DecisionMailTask is handled by SendDecisionMail.
const DecisionMailTask = "review:send_decision"

// Transition is a change of status that a reviewer can make.
type Transition struct {
	From, To spot.Status
	template mail.Template
}

// The transitions.
var (
	Approve   = Transition{From: spot.Pending, To: spot.Approved, template: mail.SpotApproved}
	Reject    = Transition{From: spot.Pending, To: spot.Rejected, template: mail.SpotRejected}
	Unpublish = Transition{From: spot.Approved, To: spot.Rejected, template: mail.SpotUnpublished}
)

// Decision applies a transition to the version of a spot that the reviewer saw.
type Decision struct {
	Transition
	SpotID, ReviewerID uuid.UUID
	Version            int
	// Reason is required unless the spot is approved.
	Reason string
}

// decisionNotice is the argument of DecisionMailTask.
type decisionNotice struct {
	SpotID   uuid.UUID
	Version  int
	Template mail.Template
}

// Decide applies decision, queues the mail to the owner, and returns the spot with its zones.
func Decide(db *gorm.DB, decision Decision, now time.Time) (decided spot.Spot, err error) {
	var reason *string
	if decision.To == spot.Rejected {
		if err := textfield.TrimRequired("reason", &decision.Reason, 1); err != nil {
			return spot.Spot{}, err
		}
		reason = &decision.Reason
	}
	err = db.Transaction(func(tx *gorm.DB) error {
		stored, err := spot.Get(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), decision.SpotID)
		if err != nil {
			return err
		}
		if err := decision.checkApplicable(stored); err != nil {
			return err
		}
		// updated_at stays the time of the owner's last edit, so that an edit queued before the decision still applies.
		err = tx.Raw("UPDATE spots SET status = ?, reject_reason = ?, reviewed_at = ?, version = version + 1 WHERE id = ? RETURNING *",
			decision.To, reason, now, stored.ID).Scan(&decided).Error
		if err != nil {
			return fmt.Errorf("store decision on spot %s: %w", stored.ID, err)
		}
		if decided, err = spot.WithZones(tx, decided, now); err != nil {
			return err
		}
		notice, err := json.Marshal(decisionNotice{SpotID: decided.ID, Version: decided.Version, Template: decision.template})
		if err != nil {
			return err
		}
		return jobs.Enqueue(tx, DecisionMailTask, string(notice))
	})
	return decided, err
}

func (d Decision) checkApplicable(stored spot.Spot) error {
	if err := checkVersion("spot", stored.Version, d.Version); err != nil {
		return err
	}
	if stored.Status != d.From {
		return apperror.New(apperror.VersionConflict, "the spot is %s, expected %s", stored.Status, d.From)
	}
	if d.To == spot.Approved && stored.OwnerID != nil && *stored.OwnerID == d.ReviewerID {
		return apperror.New(apperror.SelfReview, "a reviewer cannot approve their own spot")
	}
	return nil
}

// SendDecisionMail tells the owner about a decision, unless the spot has no owner or has changed since.
func SendDecisionMail(ctx context.Context, db *gorm.DB, sender mail.Sender, argument string) error {
	var notice decisionNotice
	if err := json.Unmarshal([]byte(argument), &notice); err != nil {
		return fmt.Errorf("decode decision notice: %w", err)
	}
	db = db.WithContext(ctx)
	decided, err := spot.Get(db.Where("version = ? AND owner_id IS NOT NULL", notice.Version), notice.SpotID)
	if apperror.HasCode(err, apperror.NotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	owner, err := account.FindUser(db, *decided.OwnerID)
	if err != nil || owner == nil {
		return err
	}
	values := map[string]string{"DisplayName": owner.DisplayName, "SpotName": decided.Name}
	if decided.RejectReason != nil {
		values["Reason"] = *decided.RejectReason
	}
	message, err := mail.Compose(owner.Email, owner.Language, notice.Template, values)
	if err != nil {
		return err
	}
	return sender.Send(ctx, message)
}
