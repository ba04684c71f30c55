package catalog

import (
	"net/mail"
	"regexp"
	"strings"

	"github.com/yuin/goldmark/ast"
)

const (
	maxTagCount = 20
	// maxArticleHTMLBytes bounds the rendered body, which tables can make much larger than its Markdown.
	maxArticleHTMLBytes = 500_000
)

var (
	clipStyleCodePattern = regexp.MustCompile(`^[A-Z0-9][A-Z0-9 ._+/-]*$`)
	phonePattern         = regexp.MustCompile(`^\+?([ ()./-]*\d){3,}(?i:,? ?(x|ext\.?) ?\d+)?$`)
)

func validateManufacturer(validator recordValidator, manufacturer Manufacturer) {
	validator.checkRequiredText("name", "company name", manufacturer.Name, maxNameLength)
	validator.checkRequiredText("lineAName", "name of the first line", manufacturer.LineAName, maxNameLength)
	isValid := validator.checkRequiredText("lineBName", "name of the second line", manufacturer.LineBName, maxNameLength)
	if isValid && strings.EqualFold(manufacturer.LineAName, manufacturer.LineBName) {
		validator.addError("lineBName", "The two lines need different names.")
	}
}

func validateClipStyle(validator recordValidator, style ClipStyle) {
	if validator.checkRequiredText("code", "clip style code", style.Code, maxCodeLength) &&
		!clipStyleCodePattern.MatchString(style.Code) {
		validator.addError("code", "A clip style code is made of letters and digits, such as MC or IAW.")
	}
	validator.checkRequiredText("name", "name", style.Name, maxNameLength)
	validator.checkText("description", "description", style.Description, maxDescriptionLength)
	validator.checkImageURL(style.ImageURL)
}

func validateArticle(validator recordValidator, article Article) {
	checkChoice(validator, "kind", "kind", article.Kind, ArticleKindArticle, ArticleKindPolicy)
	validator.checkRequiredText("title", "title", article.Title, maxTitleLength)
	if validator.checkRequiredText("bodyMarkdown", "text", article.BodyMarkdown, maxArticleBodyLength) {
		validateArticleBody(validator, article)
	}
	if article.VideoURL != "" && validator.checkText("videoUrl", "video link", article.VideoURL, maxURLLength) &&
		!isHTTPSURL(article.VideoURL) {
		validator.addError("videoUrl", "The video link must start with https:// and have no spaces.")
	}
	if validator.checkCount("tags", "tags", len(article.Tags), maxTagCount) {
		for _, tag := range article.Tags {
			validator.checkText("tags", "tag", tag, maxTagLength)
		}
	}
}

func validateArticleBody(validator recordValidator, article Article) {
	if len(article.BodyRich) > maxArticleHTMLBytes {
		validator.addError("bodyMarkdown", "The formatted text is too large for a phone. Split it into several articles.")
	}
	document := parseMarkdown(article.BodyMarkdown)
	for _, link := range collectNodes[*ast.Link](document) {
		if !linkPattern.Match(link.Destination) {
			validator.addError("bodyMarkdown",
				"Phones cannot open the link “%s”. Use a full address, such as https://example.com.", link.Destination)
		}
	}
	for _, image := range collectNodes[*ast.Image](document) {
		if imageURL := string(image.Destination); !isImageURL(imageURL) {
			validator.addError("bodyMarkdown",
				"Phones cannot show the image “%s”. Upload it, or use an address that starts with https://.", imageURL)
		}
	}
}

func validateContact(validator recordValidator, contact Contact) {
	validator.checkRequiredText("name", "role", contact.Name, maxNameLength)
	validator.checkText("region", "region", contact.Region, maxNameLength)
	if contact.Email != "" && validator.checkText("email", "email address", contact.Email, maxEmailLength) &&
		!isEmailAddress(contact.Email) {
		validator.addError("email", "Enter one email address, such as orders@example.com.")
	}
	if contact.Phone != "" && validator.checkText("phone", "phone number", contact.Phone, maxPhoneLength) &&
		!phonePattern.MatchString(contact.Phone) {
		validator.addError("phone", "Enter the phone number in digits, such as +1 800 555 0100.")
	}
}

func isEmailAddress(text string) bool {
	address, err := mail.ParseAddress(text)
	_, domain, _ := strings.Cut(text, "@")
	return err == nil && address.Address == text && strings.Contains(domain, ".")
}
