package billing

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"time"

	"storypole/server/api"
	"storypole/server/internal/apperror"
)

// StoreTimeout limits one request to a store. It is shorter than the app's 15 s timeout.
const StoreTimeout = 10 * time.Second

const maxStoreResponseBytes = 1 << 20

// CallStore sends request, and decodes a successful response into result unless that is nil. Every
// failure is a store_unavailable error; status is 0 if there was no response.
func CallStore(client *http.Client, request *http.Request, result any) (status int, err error) {
	response, err := client.Do(request) //nolint:gosec // The host is a store's fixed endpoint.
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		// The URL holds the purchase token, which must stay out of the logs.
		err = urlError.Err
	}
	if err != nil {
		return 0, NewUnavailableError(err)
	}
	defer response.Body.Close()

	if response.StatusCode >= http.StatusMultipleChoices {
		return response.StatusCode, NewUnavailableError(fmt.Errorf("%s answered %s", request.URL.Host, response.Status))
	}
	if result != nil {
		if err := json.NewDecoder(io.LimitReader(response.Body, maxStoreResponseBytes)).Decode(result); err != nil {
			return response.StatusCode, NewUnavailableError(err)
		}
	}
	return response.StatusCode, nil
}

// NewUnavailableError returns the error that tells the app or the store to retry.
func NewUnavailableError(cause error) error {
	return apperror.Wrap(cause, api.ErrorCodeStoreUnavailable, "the store could not confirm the purchase; retry later")
}
