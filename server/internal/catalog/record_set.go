package catalog

import (
	"iter"
	"reflect"
	"regexp"
)

var idPattern = regexp.MustCompile(`^[A-Za-z0-9][A-Za-z0-9._-]{0,63}$`)

// recordSet overlays a batch's upserts and deletions of one kind on the stored records of that kind.
type recordSet[T Record] struct {
	kind              Kind
	upserts           []T
	stored            []T
	deletions         []Deletion
	upsertIndexByID   map[string]int
	storedIndexByID   map[string]int
	deletionIndexByID map[string]int
}

func newRecordSet[T Record](kind Kind, upserts, stored []T, deletions []Deletion) *recordSet[T] {
	deletionIndexByID := map[string]int{}
	for index, deletion := range deletions {
		if deletion.Kind == kind {
			deletionIndexByID[deletion.ID] = index
		}
	}
	return &recordSet[T]{
		kind:              kind,
		upserts:           upserts,
		stored:            stored,
		deletions:         deletions,
		upsertIndexByID:   indexByID(upserts),
		storedIndexByID:   indexByID(stored),
		deletionIndexByID: deletionIndexByID,
	}
}

// indexByID maps each id to the index of the first record that has it.
func indexByID[T Record](records []T) map[string]int {
	indexes := make(map[string]int, len(records))
	for index := len(records) - 1; index >= 0; index-- {
		indexes[records[index].Ref().ID] = index
	}
	return indexes
}

func (set *recordSet[T]) findStored(id string) *T {
	if index, ok := set.storedIndexByID[id]; ok {
		return &set.stored[index]
	}
	return nil
}

// findFinal returns the record as it will be after the batch, or nil.
func (set *recordSet[T]) findFinal(id string) *T {
	if index, ok := set.upsertIndexByID[id]; ok {
		return &set.upserts[index]
	}
	if _, ok := set.deletionIndexByID[id]; ok {
		return nil
	}
	return set.findStored(id)
}

// iterateUntouched yields the stored records that the batch neither upserts nor deletes.
func (set *recordSet[T]) iterateUntouched() iter.Seq[*T] {
	return func(yield func(*T) bool) {
		for index := range set.stored {
			record := &set.stored[index]
			if set.findFinal((*record).Ref().ID) == record && !yield(record) {
				return
			}
		}
	}
}

// classify adds the set's changes to plan. It returns a *ConflictError for the first write based on an outdated version.
func (set *recordSet[T]) classify(plan *Plan, added, changed *[]T) error {
	outcomes := make([]Outcome, len(set.upserts))
	for index, upsert := range set.upserts {
		ref := upsert.Ref()
		stored := set.findStored(ref.ID)
		if stored != nil && reflect.DeepEqual(upsert.getContent(), (*stored).getContent()) {
			outcomes[index] = Outcome{ID: ref.ID, Status: StatusUnchanged}
			continue
		}
		if err := set.checkVersion(index, ref); err != nil {
			return err
		}
		if stored == nil {
			outcomes[index] = Outcome{ID: ref.ID, Status: StatusAdded}
			*added = append(*added, upsert)
		} else {
			outcomes[index] = Outcome{ID: ref.ID, Status: StatusChanged}
			*changed = append(*changed, upsert)
		}
	}
	plan.Outcomes[set.kind] = outcomes

	var deleted []T
	for index, deletion := range set.deletions {
		stored := set.findStored(deletion.ID)
		if deletion.Kind != set.kind || stored == nil || set.deletionIndexByID[deletion.ID] != index {
			continue
		}
		if err := set.checkVersion(index, Ref{ID: deletion.ID, Version: deletion.Version}); err != nil {
			return err
		}
		deleted = append(deleted, *stored)
		plan.Deletions = append(plan.Deletions, deletion)
	}

	addSummaryClause(plan, "added", set.kind, *added)
	addSummaryClause(plan, "changed", set.kind, *changed)
	addSummaryClause(plan, "deleted", set.kind, deleted)
	return nil
}

func (set *recordSet[T]) checkVersion(index int, loaded Ref) error {
	var currentVersion int64
	if stored := set.findStored(loaded.ID); stored != nil {
		currentVersion = (*stored).Ref().Version
	}
	if loaded.Version <= 0 || loaded.Version == currentVersion {
		return nil
	}
	return &ConflictError{
		Kind: set.kind, Index: index, ID: loaded.ID, IsDeleted: currentVersion == 0, CurrentVersion: currentVersion,
	}
}

// validate checks each upsert's id, then its other fields with validateRecord.
func (set *recordSet[T]) validate(errs *[]FieldError, validateRecord func(recordValidator, T)) {
	noun := kindNouns[set.kind]
	idField := "id"
	if set.kind == KindClipStyle {
		idField = "code"
	}
	for index, upsert := range set.upserts {
		validator := recordValidator{errs: errs, kind: set.kind, index: index}
		ref := upsert.Ref()
		_, isDeleted := set.deletionIndexByID[ref.ID]
		switch firstIndex := set.upsertIndexByID[ref.ID]; {
		case set.kind != KindClipStyle && !idPattern.MatchString(ref.ID):
			validator.addError(idField, "An id has up to 64 letters, digits, dots and hyphens. Leave it empty for a new %s.", noun)
		case firstIndex != index:
			validator.addCollision(idField, firstIndex, "The %s %s is listed twice.", noun, upsert.Describe())
		case isDeleted:
			validator.addError(idField, "The %s %s cannot be saved and deleted at once.", noun, upsert.Describe())
		case ref.Version == VersionNew && set.findStored(ref.ID) != nil:
			validator.addError(idField, "The %s %s already exists.", noun, ref.ID)
		}
		validateRecord(validator, upsert)
	}
}
