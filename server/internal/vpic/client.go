// Package vpic implements vehicle.Provider for services that speak the protocol of NHTSA's vPIC API.
package vpic

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"slices"
	"strconv"
	"strings"

	"golang.org/x/sync/errgroup"

	"rimwise/server/internal/vehicle"
)

const (
	maxResponseBytes   = 4 << 20
	maxConnectionCount = 16
)

// vehicleTypes are matched by substring: "passenger" covers cars and multipurpose passenger vehicles such as SUVs.
// Without a type, lists include motorcycles and trailers.
var vehicleTypes = []string{"passenger", "truck"}

// Client calls one vPIC service.
type Client struct {
	baseURL    string
	httpClient *http.Client
}

// NewClient returns a Client for baseURL, which ends in /api/vehicles.
func NewClient(baseURL string) *Client {
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.MaxConnsPerHost = maxConnectionCount
	transport.MaxIdleConnsPerHost = maxConnectionCount
	return &Client{baseURL: strings.TrimRight(baseURL, "/"), httpClient: &http.Client{Transport: transport}}
}

// ListMakes returns the makes of every year, because vPIC cannot filter them by year.
func (c *Client) ListMakes(ctx context.Context, _ int) ([]vehicle.Make, error) {
	type makeRow struct {
		ID   int    `json:"MakeId"`
		Name string `json:"MakeName"`
	}
	rows, err := fetchRowsOfAllTypes[makeRow](ctx, c, "GetMakesForVehicleType/")
	if err != nil {
		return nil, err
	}
	makes := make([]vehicle.Make, len(rows))
	for index, row := range rows {
		makes[index] = vehicle.Make{ID: strconv.Itoa(row.ID), Name: formatMakeName(row.Name)}
	}
	return makes, nil
}

// ListModels queries by make ID, because vPIC matches make names by substring.
func (c *Client) ListModels(ctx context.Context, year int, vehicleMake vehicle.Make) ([]string, error) {
	type modelRow struct {
		Name string `json:"Model_Name"`
	}
	pathPrefix := fmt.Sprintf("GetModelsForMakeIdYear/makeId/%s/modelyear/%d/vehicletype/", url.PathEscape(vehicleMake.ID), year)
	rows, err := fetchRowsOfAllTypes[modelRow](ctx, c, pathPrefix)
	if err != nil {
		return nil, err
	}
	models := make([]string, len(rows))
	for index, row := range rows {
		models[index] = row.Name
	}
	return models, nil
}

// DecodeVIN ignores vPIC's ErrorCode values, which also accompany usable vehicles, for example on a wrong check digit.
func (c *Client) DecodeVIN(ctx context.Context, vin string) (vehicle.Vehicle, error) {
	type decodeRow struct {
		ModelYear, Make, Model, Trim string
	}
	rows, err := fetchRows[decodeRow](ctx, c, "DecodeVinValues/"+url.PathEscape(vin))
	if err != nil {
		return vehicle.Vehicle{}, err
	}
	if len(rows) != 1 {
		return vehicle.Vehicle{}, fmt.Errorf("DecodeVinValues returned %d rows, expected 1", len(rows))
	}
	row := rows[0]
	year, err := strconv.Atoi(strings.TrimSpace(row.ModelYear))
	decoded := vehicle.Vehicle{
		Year:  year,
		Make:  formatMakeName(row.Make),
		Model: strings.TrimSpace(row.Model),
		Trim:  strings.TrimSpace(row.Trim),
	}
	if err != nil || decoded.Make == "" || decoded.Model == "" {
		return vehicle.Vehicle{}, vehicle.ErrVINNotRecognised
	}
	return decoded, nil
}

// fetchRowsOfAllTypes concatenates the rows of pathPrefix + each vehicle type. It fails if any request fails, so that
// a partial list is never taken for an answer.
func fetchRowsOfAllTypes[Row any](ctx context.Context, client *Client, pathPrefix string) ([]Row, error) {
	rowsByType := make([][]Row, len(vehicleTypes))
	group, ctx := errgroup.WithContext(ctx)
	for index, vehicleType := range vehicleTypes {
		group.Go(func() (err error) {
			rowsByType[index], err = fetchRows[Row](ctx, client, pathPrefix+vehicleType)
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}
	return slices.Concat(rowsByType...), nil
}

func fetchRows[Row any](ctx context.Context, client *Client, path string) ([]Row, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, client.baseURL+"/"+path+"?format=json", nil)
	if err != nil {
		return nil, err
	}
	response, err := client.httpClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()

	switch response.StatusCode {
	case http.StatusOK:
		rows, err := decodeEnvelope[Row](io.LimitReader(response.Body, maxResponseBytes))
		if err != nil {
			return nil, fmt.Errorf("GET %s: %w", path, err)
		}
		return rows, nil
	case http.StatusForbidden, http.StatusTooManyRequests: // vPIC is reported to throttle with 403.
		return nil, fmt.Errorf("GET %s: status %d: %w", path, response.StatusCode, vehicle.ErrQuotaExceeded)
	default:
		return nil, fmt.Errorf("GET %s: status %d", path, response.StatusCode)
	}
}

// decodeEnvelope also detects the failures that vPIC sends with status 200.
func decodeEnvelope[Row any](body io.Reader) ([]Row, error) {
	var envelope struct {
		Count   int
		Message string
		Results []Row
	}
	if err := json.NewDecoder(body).Decode(&envelope); err != nil {
		return nil, fmt.Errorf("decode response: %w", err)
	}
	switch {
	case envelope.Results == nil:
		return nil, errors.New("response has no Results")
	case envelope.Message == "Execution Error", envelope.Count == 0 && len(envelope.Results) > 0:
		return nil, fmt.Errorf("response reports a failure: %q", envelope.Message)
	}
	return envelope.Results, nil
}
