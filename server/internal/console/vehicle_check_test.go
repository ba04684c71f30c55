package console

import (
	"net/url"
	"testing"

	"rimwise/server/internal/testutil/assert"
)

func TestVehicleCheckListsTheRuleAndItsProducts(t *testing.T) {
	_, client := startSeededServer(t)

	page := client.get("/fitment/check?year=2020&make=honda&model=ACCORD")

	assert.Equal(t, page.listTexts(".rule-code, .rule-match h2"), []string{"MC", "Alloy, all trims"})
	assert.Equal(t, page.listTexts(".rule-products strong"), []string{"AZ-MC125", "FS-HAMMER"})
}

func TestVehicleCheckSaysWhenATrimHasItsOwnRule(t *testing.T) {
	_, client := startSeededServer(t)
	client.saveForm("/fitment/new?from=accord-rule", url.Values{"trim": {"Sport"}})

	page := client.get("/fitment/check?year=2020&make=Honda&model=Accord")

	assert.Equal(t, page.listTexts(".rule-match h2"), []string{"Alloy, other trims", "Alloy, Sport trim"})
}

func TestVehicleCheckOutsideARulesYearsFindsNothing(t *testing.T) {
	_, client := startSeededServer(t)

	page := client.get("/fitment/check?year=2023&make=Honda&model=Accord")

	assert.Equal(t, page.getText(".empty-state h2"), "No rule covers this vehicle")
}

func TestIncompleteVehicleCheckMarksItsFields(t *testing.T) {
	page := startServer(t).signIn().get("/fitment/check?year=18&make=Honda&model=+")

	assert.Equal(t, page.listTexts(".field-error"), []string{invalidYearMessage, "Enter the model."})
}
