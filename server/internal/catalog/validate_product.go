package catalog

import (
	"regexp"
	"strings"
)

const (
	maxBarcodeCount       = 20
	maxLinkedArticleCount = 50
	maxBoxQty             = 100_000
	maxWeightGrams        = 100_000
)

var (
	scientificNotationPattern = regexp.MustCompile(`^\d([.,]\d+E\+?|E\+)\d+$`)
	printableASCIIPattern     = regexp.MustCompile(`^[ -~]+$`)
)

func (state *planner) validateProduct(validator recordValidator, product Product) {
	if validator.checkRequiredText("partNumber", "part number", product.PartNumber, maxIdentifierLength) &&
		strings.ContainsAny(product.PartNumber, listSeparators) {
		validator.addError("partNumber", "A part number cannot contain a comma, a semicolon or |.")
	}
	validator.checkRequiredText("name", "name", product.Name, maxTitleLength)
	checkChoice(validator, "line", "line", product.Line, LineA, LineB)
	checkChoice(validator, "category", "category", product.Category,
		CategoryClip, CategoryAdhesive, CategoryTool, CategoryOther)
	checkChoice(validator, "material", "material", product.Material,
		MaterialZinc, MaterialSteel, MaterialLead, MaterialNone)
	validateWeight(validator, product)
	if product.BoxQty < 1 || product.BoxQty > maxBoxQty {
		validator.addError("boxQty", "Enter the pieces per box, from 1 to %d.", maxBoxQty)
	}
	for _, rimType := range product.RimTypes {
		checkChoice(validator, "rimTypes", "rim type", rimType, rimTypeOrder...)
	}
	if validator.checkCount("barcodes", "barcodes", len(product.Barcodes), maxBarcodeCount) {
		for _, barcode := range product.Barcodes {
			validateBarcode(validator, barcode)
		}
	}
	if product.ClipStyleCode != "" {
		state.checkClipStyleExists(validator, product.ClipStyleCode)
	}
	validator.checkText("series", "series", product.Series, maxTitleLength)
	validator.checkText("description", "description", product.Description, maxDescriptionLength)
	validator.checkImageURL(product.ImageURL)
	if validator.checkCount("articleIds", "linked articles", len(product.ArticleIDs), maxLinkedArticleCount) {
		for _, articleID := range product.ArticleIDs {
			if state.articles.findFinal(articleID) == nil {
				validator.addError("articleIds", "A linked article has been deleted. Check the links and save again.")
			}
		}
	}
}

func validateWeight(validator recordValidator, product Product) {
	if product.WeightGrams == nil {
		return
	}
	// Written so that NaN is invalid.
	if isValid := *product.WeightGrams > 0 && *product.WeightGrams <= maxWeightGrams; !isValid {
		validator.addError("weightGrams", "The weight must be more than 0 and at most %d kg.", maxWeightGrams/1000)
	}
	checkChoice(validator, "nominalUnit", "unit of the weight", product.NominalUnit, UnitGram, UnitOunce)
}

func validateBarcode(validator recordValidator, barcode string) {
	if !validator.checkText("barcodes", "barcode", barcode, maxIdentifierLength) {
		return
	}
	gtin, isGTIN := extractGTIN(barcode)
	switch {
	case isGTIN && !hasValidCheckDigit(gtin):
		validator.addError("barcodes", "The barcode %s has a wrong check digit. Compare it with the label.", barcode)
	case scientificNotationPattern.MatchString(barcode):
		validator.addError("barcodes", "The barcode %s was shortened to scientific notation by a spreadsheet, which lost "+
			"digits. Format the column as text and enter the barcode again.", barcode)
	case IsGTINList(barcode):
		validator.addError("barcodes", "“%s” is several barcodes. Put each on a line of its own.", barcode)
	case !printableASCIIPattern.MatchString(barcode) || strings.ContainsAny(barcode, listSeparators) ||
		NormalizeTypedBarcode(barcode) != barcode:
		validator.addError("barcodes", "The barcode %s contains characters that a barcode cannot have.", barcode)
	}
}

func (state *planner) checkClipStyleExists(validator recordValidator, code string) bool {
	switch {
	case code == "":
		validator.addError("clipStyleCode", "Choose the clip style.")
	case state.clipStyles.findFinal(code) != nil:
		return true
	case validator.checkText("clipStyleCode", "clip style code", code, maxCodeLength):
		validator.addError("clipStyleCode", "There is no clip style %s. Check the code, or add the clip style first.", code)
	}
	return false
}

// productOwner is the product that holds a part number or barcode. upsertIndex is NoIndex for a stored product.
type productOwner struct {
	product     *Product
	upsertIndex int
}

func (state *planner) validateProductUniqueness() {
	if len(state.products.upserts) == 0 {
		return
	}
	partNumberOwners := map[string]productOwner{}
	barcodeOwners := map[string]productOwner{}
	for product := range state.products.iterateUntouched() {
		partNumberOwners[NormalizePartNumber(product.PartNumber)] = productOwner{product, NoIndex}
		for _, barcode := range product.Barcodes {
			barcodeOwners[barcode] = productOwner{product, NoIndex}
		}
	}

	for index := range state.products.upserts {
		product := &state.products.upserts[index]
		if state.products.findFinal(product.ID) != product {
			continue // Already reported as listed twice.
		}
		validator := recordValidator{errs: &state.errs, kind: KindProduct, index: index}
		partNumberKey := NormalizePartNumber(product.PartNumber)
		if owner, ok := partNumberOwners[partNumberKey]; !ok {
			partNumberOwners[partNumberKey] = productOwner{product, index}
		} else if partNumberKey != "" {
			validator.addCollision("partNumber", owner.upsertIndex,
				"This part number already belongs to %s.", owner.product.Describe())
		}
		for _, barcode := range product.Barcodes {
			if owner, ok := barcodeOwners[barcode]; ok {
				validator.addCollision("barcodes", owner.upsertIndex,
					"The barcode %s already belongs to %s.", formatBarcode(barcode), owner.product.Describe())
			} else {
				barcodeOwners[barcode] = productOwner{product, index}
			}
		}
	}
}

// validateProductsListedByStoredRules rejects a product change that contradicts a rule outside the batch.
func (state *planner) validateProductsListedByStoredRules() {
	contradictedRules := make([]referrerList, len(state.products.upserts))
	for rule := range state.rules.iterateUntouched() {
		for _, productID := range rule.ProductIDs {
			index, ok := state.products.upsertIndexByID[productID]
			if ok && contradictsClipStyle(&state.products.upserts[index], rule.ClipStyleCode) {
				contradictedRules[index].add(KindFitmentRule, rule)
			}
		}
	}
	for index, rules := range contradictedRules {
		if rules.count > 0 {
			recordValidator{errs: &state.errs, kind: KindProduct, index: index}.addError("clipStyleCode",
				"This product is listed for another clip style by %s. Remove it there first.", rules.describe())
		}
	}
}

// ClipOnStyleCode returns the clip style that a rule listing the product must have, or "" when any rule may list it.
func (product Product) ClipOnStyleCode() string {
	if product.Category != CategoryClip {
		return ""
	}
	return product.ClipStyleCode
}

func contradictsClipStyle(product *Product, clipStyleCode string) bool {
	code := product.ClipOnStyleCode()
	return code != "" && code != clipStyleCode
}
