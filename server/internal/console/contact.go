package console

import (
	"context"
	"net/http"
	"net/url"

	"rimwise/server/internal/catalog"
)

var contactSection = section{Path: "/contacts", Title: "Contacts", Noun: "contact"}

func (c *Console) showContactList(w http.ResponseWriter, r *http.Request) {
	contacts, err := c.Catalog.ListContacts(r.Context(), getPageQuery(r))
	if err != nil {
		c.renderInternalError(w, r, err)
		return
	}
	c.render(w, r, http.StatusOK, "contact_list", newListPage(r, contactSection, contacts, nil))
}

func (c *Console) newContactEditor() *recordEditor {
	return &recordEditor{
		console:  c,
		section:  contactSection,
		kind:     catalog.KindContact,
		pageName: "contact_form",
		fields: []recordField{
			{name: "name", label: "Role"},
			{name: "region", label: "Region"},
			{name: "email", label: "Email"},
			{name: "phone", label: "Phone"},
		},
		loadRecord: c.loadContact,
		parseForm:  parseContactForm,
	}
}

func (c *Console) loadContact(ctx context.Context, id string) (storedRecord, error) {
	contact, err := c.Catalog.GetContact(ctx, id)
	return storedRecord{title: contact.Name, version: contact.Version, values: url.Values{
		"name":   {contact.Name},
		"region": {contact.Region},
		"email":  {contact.Email},
		"phone":  {contact.Phone},
	}}, err
}

func parseContactForm(submitted *form, id string, version int64) catalog.Records {
	return catalog.Records{Contacts: []catalog.Contact{{
		ID:      id,
		Version: version,
		Name:    submitted.Get("name"),
		Region:  submitted.Get("region"),
		Email:   submitted.Get("email"),
		Phone:   submitted.Get("phone"),
	}}}
}
