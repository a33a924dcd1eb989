package spot

import (
	"bytes"
	"slices"
	"sync/atomic"

	"github.com/google/uuid"
	"github.com/paulmach/orb"

	"hoverspot/internal/geo"
)

// maxSpatialDepth has cells of about 600 m. Deeper nodes branch on the spot id, so equal positions form no long chain.
const maxSpatialDepth = 16

var worldBound = orb.Bound{Min: orb.Point{-180, -90}, Max: orb.Point{180, 90}}

// Summary is what the map index holds of an approved spot. A change to the spot or its zones replaces the Summary.
type Summary struct {
	ID   uuid.UUID
	Name string
	// SearchName is the normalized name.
	SearchName  string
	CountryCode *string
	Point       orb.Point

	// isCurated marks the shipped catalogue and the reviewed submissions, which precede bulk imports.
	isCurated bool
	isRemoved bool
	styleMask uint8
	// encoded holds the spot with its zones, and is filled on demand.
	encoded atomic.Pointer[EncodedSpot]
}

func (s *Summary) precedes(other *Summary) bool {
	if s.isCurated != other.isCurated {
		return s.isCurated
	}
	return bytes.Compare(s.ID[:], other.ID[:]) < 0
}

func computeStyleMask(styles []string) uint8 {
	var mask uint8
	for bit, style := range Styles {
		if slices.Contains(styles, style) {
			mask |= 1 << bit
		}
	}
	return mask
}

// treeNode is a quadtree node whose spot precedes all spots below it. The first spots in breadth-first order are
// therefore spread over the map, and the order is the same after any sequence of changes. Nil is the empty tree.
type treeNode struct {
	spot     *Summary
	cell     orb.Bound
	depth    int
	children [4]*treeNode
}

// findChild returns the index and the cell of the child that spot belongs to.
func (n *treeNode) findChild(spot *Summary) (index int, cell orb.Bound) {
	if idLevel := n.depth - maxSpatialDepth; idLevel >= 0 {
		return int(spot.ID[idLevel/4%len(spot.ID)] >> (idLevel % 4 * 2) & 3), n.cell
	}
	cell = n.cell
	for axis, center := range n.cell.Center() {
		if spot.Point[axis] < center {
			cell.Max[axis] = center
		} else {
			cell.Min[axis] = center
			index |= 1 << axis
		}
	}
	return index, cell
}

// insertSpot adds a spot that is not in the tree, and returns the root.
func (n *treeNode) insertSpot(spot *Summary) *treeNode {
	if n == nil {
		return &treeNode{spot: spot, cell: worldBound}
	}
	if spot.precedes(n.spot) {
		spot, n.spot = n.spot, spot
	}
	if index, cell := n.findChild(spot); n.children[index] == nil {
		n.children[index] = &treeNode{spot: spot, cell: cell, depth: n.depth + 1}
	} else {
		n.children[index].insertSpot(spot)
	}
	return n
}

// removeSpot removes a spot that is in the tree, and returns the root.
func (n *treeNode) removeSpot(spot *Summary) *treeNode {
	if n.spot == spot {
		if spot = n.findFirstChildSpot(); spot == nil {
			return nil
		}
		n.spot = spot
	}
	index, _ := n.findChild(spot)
	n.children[index] = n.children[index].removeSpot(spot)
	return n
}

func (n *treeNode) findFirstChildSpot() (first *Summary) {
	for _, child := range n.children {
		if child != nil && (first == nil || child.spot.precedes(first)) {
			first = child.spot
		}
	}
	return first
}

// listSpots returns, in breadth-first order, at most limit spots in bounds that match styleMask. 0 matches all.
func (n *treeNode) listSpots(bounds geo.Bounds, styleMask uint8, limit int) []*Summary {
	if n == nil {
		return nil
	}
	var spots []*Summary
	for queue := []*treeNode{n}; len(queue) > 0 && len(spots) < limit; queue = queue[1:] {
		node := queue[0]
		if bounds.Contains(node.spot.Point) && (styleMask == 0 || node.spot.styleMask&styleMask != 0) {
			spots = append(spots, node.spot)
		}
		for _, child := range node.children {
			if child != nil && intersectsCell(bounds, child.cell) {
				queue = append(queue, child)
			}
		}
	}
	return spots
}

func intersectsCell(bounds geo.Bounds, cell orb.Bound) bool {
	if cell.Top() < bounds.South || cell.Bottom() > bounds.North {
		return false
	}
	if bounds.West > bounds.East {
		return cell.Right() >= bounds.West || cell.Left() <= bounds.East
	}
	return cell.Right() >= bounds.West && cell.Left() <= bounds.East
}
