package api

import (
	"context"
	"errors"
	"io/fs"
	"net/http"

	"canthus/internal/model"
	"canthus/internal/openapi"
	"canthus/internal/sharepage"
)

const pageSecurityPolicy = "default-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'"

type pageResponse struct {
	status int
	html   []byte
}

func (r pageResponse) VisitGetSharePageResponse(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	w.Header().Set("Content-Security-Policy", pageSecurityPolicy)
	w.Header().Set("Referrer-Policy", "no-referrer")
	w.Header().Set("X-Robots-Tag", "noindex")
	w.WriteHeader(r.status)
	_, err := w.Write(r.html)
	return err
}

func (s *server) GetSharePage(ctx context.Context, request openapi.GetSharePageRequestObject) (openapi.GetSharePageResponseObject, error) {
	link, item, err := s.resolveShareLink(ctx, request.Token)
	var page pageResponse
	switch {
	case err == nil:
		page.status = http.StatusOK
		page.html, err = sharepage.RenderItem(item, link)
	case errors.Is(err, model.ErrShareLinkExpired):
		page.status = http.StatusGone
		page.html, err = sharepage.RenderExpired()
	case errors.Is(err, model.ErrNotFound):
		page.status = http.StatusNotFound
		page.html, err = sharepage.RenderNotFound()
	case toPublicError(err).Kind == model.KindUnavailable:
		s.Logger.Warn("share page unavailable", "error", err)
		page.status = http.StatusServiceUnavailable
		page.html, err = sharepage.RenderUnavailable()
	}
	return page, err
}

type assetResponse struct {
	request *http.Request
	path    string
}

func (r assetResponse) VisitGetPageAssetResponse(w http.ResponseWriter) error {
	w.Header().Set("Cache-Control", "public, max-age=3600")
	http.ServeFileFS(w, r.request, sharepage.Assets, r.path)
	return nil
}

func (s *server) GetPageAsset(ctx context.Context, request openapi.GetPageAssetRequestObject) (openapi.GetPageAssetResponseObject, error) {
	path := "assets/" + request.Key
	if _, err := fs.Stat(sharepage.Assets, path); err != nil {
		return nil, model.ErrNotFound
	}
	return assetResponse{request: getGinContext(ctx).Request, path: path}, nil
}
