package importer

import (
	"cmp"
	"fmt"
	"strings"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/spreadsheet"
)

// fitmentPlanner matches rows to stored rules.
type fitmentPlanner struct {
	*plan
	parser     rowParser[rule]
	idIndex    int
	rulesByID  map[string]*rule
	rulesByKey map[catalog.RuleKey]*rule
	// rowNumbersByRule holds the row that updates each stored rule.
	rowNumbersByRule map[*rule]int
}

func planFitment(table spreadsheet.Table, stored *snapshot) *plan {
	planner := fitmentPlanner{
		plan:             newPlan(catalog.KindFitmentRule, table),
		parser:           newRowParser(table, listFitmentColumns(stored)),
		idIndex:          findColumn(table, idColumn),
		rulesByID:        indexRecords(stored.rules, func(r rule) string { return r.ID }),
		rowNumbersByRule: map[*rule]int{},
	}
	// Rows with an id claim their rules first, so that a row without one can take over the key that such a rule vacates.
	for _, row := range table.Rows {
		if previous := planner.findRuleByID(row); previous != nil && planner.rowNumbersByRule[previous] == 0 {
			planner.rowNumbersByRule[previous] = row.Number
		}
	}
	planner.rulesByKey = map[catalog.RuleKey]*rule{}
	for index := range stored.rules {
		if candidate := &stored.rules[index]; planner.rowNumbersByRule[candidate] == 0 {
			planner.rulesByKey[candidate.Key()] = candidate
		}
	}

	rules := make([]rule, 0, len(table.Rows))
	previousRules := make([]*rule, 0, len(table.Rows))
	for _, row := range table.Rows {
		if current, previous, isUsable := planner.parseRow(row); isUsable {
			rules = append(rules, current)
			previousRules = append(previousRules, previous)
			planner.rowNumbers = append(planner.rowNumbers, row.Number)
		}
	}

	planner.upserts.FitmentRules = rules
	planner.getLabel = func(index int) string {
		current := &planner.upserts.FitmentRules[index]
		return current.Describe() + " · " + current.ClipStyleCode
	}
	planner.listChanges = func(index int) []CellChange {
		return planner.parser.listChanges(previousRules[index], &planner.upserts.FitmentRules[index])
	}
	return planner.plan
}

func (planner *fitmentPlanner) findRuleByID(row spreadsheet.Row) *rule {
	id := getCell(row, planner.idIndex)
	if id == "" {
		return nil
	}
	return cmp.Or(planner.rulesByID[id], planner.rulesByID[strings.ToLower(id)], planner.rulesByID[strings.ToUpper(id)])
}

// parseRow returns the rule that row describes and the stored rule that it replaces, if any.
func (planner *fitmentPlanner) parseRow(row spreadsheet.Row) (current rule, previous *rule, isUsable bool) {
	id := getCell(row, planner.idIndex)
	var problems []spreadsheet.Problem
	if id == "" {
		problems = planner.parser.parseRow(row, &current, nil)
		if len(planner.rulesByKey) > 0 {
			previous = planner.rulesByKey[current.Key()]
		}
	} else if previous = planner.findRuleByID(row); previous == nil {
		planner.addProblem(row.Number, idColumn,
			newCellError(id, "isn’t the id of any rule. It may have been deleted. Clear the cell to add the row as a new rule.").Error())
		return rule{}, nil, false
	}

	if previous != nil {
		if firstRowNumber := planner.rowNumbersByRule[previous]; firstRowNumber != 0 && firstRowNumber != row.Number {
			planner.addProblem(row.Number, "",
				fmt.Sprintf("Row %d and row %d are the same rule. Keep one of them.", firstRowNumber, row.Number))
			return rule{}, nil, false
		}
		planner.rowNumbersByRule[previous] = row.Number
		current = *previous
		problems = planner.parser.parseRow(row, &current, previous)
		current.ID = previous.ID
		if id == "" {
			// The names served as the key, in any spelling. Only a row with an id respells them.
			current.Make, current.Model, current.Trim = previous.Make, previous.Model, previous.Trim
		}
	}
	planner.problems = append(planner.problems, problems...)
	return current, previous, true
}
