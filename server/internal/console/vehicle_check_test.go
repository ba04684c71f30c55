package console

import "testing"

func TestVehicleCheckListsTheRuleAndItsProducts(t *testing.T) {
	_, client := startSeededServer(t)

	page := client.get("/fitment/check?year=2020&make=honda&model=ACCORD")

	assertEqual(t, page.listTexts(".rule-code, .rule-match h2"), []string{"MC", "Alloy, all trims"})
	assertEqual(t, page.listTexts(".rule-products strong"), []string{"AZ-MC125", "FS-HAMMER"})
}

func TestVehicleCheckOutsideARulesYearsFindsNothing(t *testing.T) {
	_, client := startSeededServer(t)

	page := client.get("/fitment/check?year=2023&make=Honda&model=Accord")

	assertEqual(t, page.getText(".empty-state h2"), "No rule covers this vehicle")
}

func TestIncompleteVehicleCheckMarksItsFields(t *testing.T) {
	page := startServer(t).signIn().get("/fitment/check?year=18&make=Honda&model=+")

	assertEqual(t, page.listTexts(".field-error"), []string{invalidYearMessage, "Enter the model."})
}
