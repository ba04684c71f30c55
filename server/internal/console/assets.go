package console

import (
	"crypto/sha256"
	"embed"
	"encoding/hex"
	"io/fs"
	"net/http"

	"github.com/go-chi/chi/v5"
)

//go:embed static
var assetFiles embed.FS

// computeAssetDigest hashes every static file. The digest is part of each asset URL, so assets can be cached forever.
func computeAssetDigest() (string, error) {
	hash := sha256.New()
	err := fs.WalkDir(assetFiles, "static", func(path string, entry fs.DirEntry, err error) error {
		if err != nil || entry.IsDir() {
			return err
		}
		content, err := assetFiles.ReadFile(path)
		hash.Write(content)
		return err
	})
	return hex.EncodeToString(hash.Sum(nil)[:6]), err
}

// listAssetURLs returns the URLs of the static files that match the glob pattern.
func listAssetURLs(digest, pattern string) ([]string, error) {
	paths, err := fs.Glob(assetFiles, "static/"+pattern)
	for index, path := range paths {
		paths[index] = BasePath + "/static/" + digest + path[len("static"):]
	}
	return paths, err
}

func (c *Console) serveAsset(w http.ResponseWriter, r *http.Request) {
	path := "static/" + chi.URLParam(r, "*")
	if info, err := fs.Stat(assetFiles, path); err != nil || info.IsDir() {
		http.NotFound(w, r)
		return
	}
	if chi.URLParam(r, "digest") == c.assetDigest {
		w.Header().Set("Cache-Control", "public, max-age=31536000, immutable")
	}
	http.ServeFileFS(w, r, assetFiles, path)
}
