package catalog

import (
	"fmt"
	"slices"
	"strings"
)

const maxNamedReferrerCount = 5

// referrerList counts the records that refer to another record and names the first few.
type referrerList struct {
	names []string
	count int
}

func (list *referrerList) add(kind Kind, referrer Record) {
	list.count++
	if len(list.names) < maxNamedReferrerCount {
		list.names = append(list.names, kindNouns[kind]+" "+referrer.Describe())
	}
}

func (list *referrerList) listEntries() []string {
	if unnamedCount := list.count - len(list.names); unnamedCount > 0 {
		return append(slices.Clip(list.names), fmt.Sprintf("and %d more", unnamedCount))
	}
	return list.names
}

func (list *referrerList) describe() string {
	return strings.Join(list.listEntries(), "; ")
}

// validateDeletions rejects the deletion of a record that a stored record refers to. An upsert that refers to it fails
// as an unknown reference.
func (state *planner) validateDeletions() {
	deletions := state.products.deletions
	if len(deletions) == 0 {
		return
	}
	referrers := make([]referrerList, len(deletions))
	addReferrer := func(deletionIndexByID map[string]int, kind Kind, referrer Record, referencedIDs ...string) {
		for _, id := range referencedIDs {
			if index, ok := deletionIndexByID[id]; ok && id != "" {
				referrers[index].add(kind, referrer)
			}
		}
	}
	for product := range state.products.iterateUntouched() {
		addReferrer(state.clipStyles.deletionIndexByID, KindProduct, product, product.ClipStyleCode)
		addReferrer(state.articles.deletionIndexByID, KindProduct, product, product.ArticleIDs...)
	}
	for rule := range state.rules.iterateUntouched() {
		addReferrer(state.clipStyles.deletionIndexByID, KindFitmentRule, rule, rule.ClipStyleCode)
		addReferrer(state.products.deletionIndexByID, KindFitmentRule, rule, rule.ProductIDs...)
	}

	for index, deletion := range deletions {
		if users := &referrers[index]; users.count > 0 {
			state.errs = append(state.errs, FieldError{
				Kind:       deletion.Kind,
				Index:      index,
				Field:      FieldDeletion,
				Message:    fmt.Sprintf("This %s cannot be deleted while it is used by %s.", kindNouns[deletion.Kind], users.describe()),
				OtherIndex: NoIndex,
				Referrers:  users.listEntries(),
			})
		}
	}
}
