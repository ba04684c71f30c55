package console

import (
	"encoding/base64"
	"net/http"
)

const (
	flashCookieName    = "rimwise_flash"
	flashMaxAgeSeconds = 60
)

// redirectWithFlash redirects to path, relative to BasePath, and shows message once on the next page.
func (c *Console) redirectWithFlash(w http.ResponseWriter, r *http.Request, path, message string) {
	c.setCookie(w, flashCookieName, base64.RawURLEncoding.EncodeToString([]byte(message)), flashMaxAgeSeconds)
	redirect(w, r, path)
}

// consumeFlash returns the pending message, if any, and expires its cookie.
func (c *Console) consumeFlash(w http.ResponseWriter, r *http.Request) string {
	cookie, err := r.Cookie(flashCookieName)
	if err != nil {
		return ""
	}
	c.setCookie(w, flashCookieName, "", -1)
	message, err := base64.RawURLEncoding.DecodeString(cookie.Value)
	if err != nil {
		return ""
	}
	return string(message)
}

// setCookie sets a cookie that only the console receives. A negative maxAgeSeconds deletes it.
func (c *Console) setCookie(w http.ResponseWriter, name, value string, maxAgeSeconds int) {
	http.SetCookie(w, &http.Cookie{
		Name:     name,
		Value:    value,
		Path:     BasePath,
		MaxAge:   maxAgeSeconds,
		HttpOnly: true,
		Secure:   c.usesHTTPS(),
		SameSite: http.SameSiteLaxMode,
	})
}
