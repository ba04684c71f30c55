package console

import (
	"cmp"
	"context"
	"net/http"
	"net/url"

	"rimwise/server/internal/catalog"
)

var clipStyleSection = section{Path: "/clip-styles", Title: "Clip styles", Noun: "clip style"}

func (c *Console) showClipStyleList(w http.ResponseWriter, r *http.Request) {
	styles, err := c.Catalog.ListClipStyles(r.Context(), getPageQuery(r))
	if err != nil {
		c.renderInternalError(w, r, err)
		return
	}
	c.render(w, r, http.StatusOK, "clip_style_list", newListPage(r, clipStyleSection, styles, nil))
}

func (c *Console) newClipStyleEditor() *recordEditor {
	return &recordEditor{
		console:  c,
		section:  clipStyleSection,
		kind:     catalog.KindClipStyle,
		pageName: "clip_style_form",
		fields: []recordField{
			{name: "code", label: "Code", isUnique: true},
			{name: "name", label: "Name"},
			{name: "description", label: "Description"},
			{name: imageURLField, label: "Picture"},
		},
		loadRecord: c.loadClipStyle,
		parseForm:  parseClipStyleForm,
	}
}

func (c *Console) loadClipStyle(ctx context.Context, code string) (storedRecord, error) {
	style, err := c.Catalog.GetClipStyle(ctx, code)
	return storedRecord{title: describeClipStyle(style), version: style.Version, values: url.Values{
		"code":        {style.Code},
		"name":        {style.Name},
		"description": {style.Description},
		imageURLField: {style.ImageURL},
	}}, err
}

// parseClipStyleForm reads the "code" field only for a new style, because the code is the style's id.
func parseClipStyleForm(submitted *form, code string, version int64) catalog.Records {
	return catalog.Records{ClipStyles: []catalog.ClipStyle{{
		Code:        cmp.Or(code, submitted.Get("code")),
		Version:     version,
		Name:        submitted.Get("name"),
		Description: submitted.Get("description"),
		ImageURL:    submitted.Get(imageURLField),
	}}}
}
