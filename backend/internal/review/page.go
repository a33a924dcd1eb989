package review

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hoverspot/internal/apperror"
)

// PageSize is the number of items in a full page.
const PageSize = 20

// Page is a part of a list. NextCursor is nil on the last page.
type Page[Item any] struct {
	Items      []Item
	NextCursor *string
}

// pageKey is the position of an item. Unlike an offset, it stays valid while reviewers remove earlier items.
type pageKey struct {
	Time time.Time
	ID   uuid.UUID
}

// pageOrder sorts a list by a time column and then by id.
type pageOrder[Item any] struct {
	timeColumn   string
	isDescending bool
	getKey       func(Item) pageKey
}

func (o pageOrder[Item]) findPage(query *gorm.DB, cursor *string) (Page[Item], error) {
	comparison, direction := ">", "ASC"
	if o.isDescending {
		comparison, direction = "<", "DESC"
	}
	if cursor != nil {
		key, err := decodeCursor(*cursor)
		if err != nil {
			return Page[Item]{}, err
		}
		query = query.Where(fmt.Sprintf("(%s, id) %s (?, ?)", o.timeColumn, comparison), key.Time, key.ID)
	}
	var items []Item
	if err := query.Order(fmt.Sprintf("%s %s, id %[2]s", o.timeColumn, direction)).Limit(PageSize + 1).Find(&items).Error; err != nil {
		return Page[Item]{}, fmt.Errorf("list page by %s: %w", o.timeColumn, err)
	}
	if len(items) <= PageSize {
		return Page[Item]{Items: items}, nil
	}
	encoded, err := json.Marshal(o.getKey(items[PageSize-1]))
	return Page[Item]{Items: items[:PageSize], NextCursor: new(base64.RawURLEncoding.EncodeToString(encoded))}, err
}

func decodeCursor(cursor string) (pageKey, error) {
	var key pageKey
	encoded, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil || json.Unmarshal(encoded, &key) != nil {
		return pageKey{}, apperror.NewInvalidField("cursor", "must be the nextCursor of an earlier page")
	}
	return key, nil
}
