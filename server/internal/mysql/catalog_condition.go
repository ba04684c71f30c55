package mysql

import "strings"

// maxSearchTermCount bounds the size of a search query. Further terms are ignored.
const maxSearchTermCount = 10

// condition is a SQL boolean expression with its arguments.
type condition struct {
	sql  string
	args []any
}

var (
	matchAll  = condition{sql: "TRUE"}
	matchNone = condition{sql: "FALSE"}

	likeEscaper = strings.NewReplacer(`\`, `\\`, "%", `\%`, "_", `\_`)
)

func newCondition(sql string, args ...any) condition {
	return condition{sql: sql, args: args}
}

func matchIn(column string, values []string) condition {
	if len(values) == 0 {
		return matchNone
	}
	args := make([]any, len(values))
	for index, value := range values {
		args[index] = value
	}
	return condition{sql: column + " IN " + formatPlaceholders(len(values)), args: args}
}

func matchSubstring(expression, text string) condition {
	return newCondition(expression+" LIKE ?", "%"+likeEscaper.Replace(text)+"%")
}

// matchSearch requires matchTerm to hold for every term of search.
func matchSearch(search string, matchTerm func(term string) condition) condition {
	conditions := []condition{matchAll}
	for term := range strings.FieldsSeq(strings.ToValidUTF8(search, " ")) {
		if len(conditions) <= maxSearchTermCount {
			conditions = append(conditions, matchTerm(term))
		}
	}
	return joinAnd(conditions...)
}

// matchSearchInColumns requires every term of search to occur in one of the comma-separated columns.
func matchSearchInColumns(search, columns string) condition {
	return matchSearch(search, func(term string) condition {
		return matchSubstring("CONCAT_WS(' ', "+columns+")", term)
	})
}

func joinAnd(conditions ...condition) condition { return joinConditions(" AND ", conditions) }

func joinOr(conditions ...condition) condition { return joinConditions(" OR ", conditions) }

func joinConditions(operator string, conditions []condition) condition {
	expressions := make([]string, len(conditions))
	var args []any
	for index, operand := range conditions {
		expressions[index] = "(" + operand.sql + ")"
		args = append(args, operand.args...)
	}
	return condition{sql: strings.Join(expressions, operator), args: args}
}

// formatPlaceholders returns "(?,?,…)" with count placeholders.
func formatPlaceholders(count int) string {
	return "(?" + strings.Repeat(",?", count-1) + ")"
}
