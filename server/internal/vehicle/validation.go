package vehicle

import (
	"fmt"
	"regexp"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"rimwise/server/internal/catalog"
)

const (
	// firstVINYear is the first model year with 17-character VINs.
	firstVINYear  = 1981
	maxNameLength = 100
)

var vinPattern = regexp.MustCompile(`^[A-HJ-NPR-Z0-9]{17}$`)

func validateYear(year int) error {
	// A model year can go on sale on 2 January of the year before, so its VINs exist from the year before that.
	lastYear := time.Now().Year() + 2
	if year < firstVINYear || year > lastYear {
		return fmt.Errorf("%w: year must be from %d to %d", ErrInvalidInput, firstVINYear, lastYear)
	}
	return nil
}

func validateName(parameter, name string) error {
	isPrintable := utf8.ValidString(name) && !strings.ContainsFunc(name, unicode.IsControl)
	if !isPrintable || catalog.NormalizeVehicleName(name) == "" || utf8.RuneCountInString(name) > maxNameLength {
		return fmt.Errorf("%w: %s must be 1 to %d printable characters", ErrInvalidInput, parameter, maxNameLength)
	}
	return nil
}

// validateVIN ignores the check digit, which VINs from outside North America do not have to use.
func validateVIN(vin string) error {
	if !vinPattern.MatchString(vin) {
		return fmt.Errorf("%w: vin must be 17 characters from A-H, J-N, P, R-Z and 0-9", ErrInvalidInput)
	}
	return nil
}
