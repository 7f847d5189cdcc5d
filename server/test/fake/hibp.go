package fake

import (
	"encoding/json"
	"errors"
	"net/http"
	"strconv"
	"time"

	"hearthwatch/server/internal/breach"
	"hearthwatch/server/internal/model"
)

// NewHIBPHandler serves source in Have I Been Pwned's format, for the real client.
func NewHIBPHandler(source breach.BreachSource) http.Handler {
	mux := http.NewServeMux()
	mux.HandleFunc("GET /breachedaccount/{address}", func(writer http.ResponseWriter, request *http.Request) {
		breaches, err := source.Lookup(request.Context(), request.PathValue("address"))
		writeHIBPReply(writer, breaches, err)
	})
	mux.HandleFunc("GET /breaches", func(writer http.ResponseWriter, request *http.Request) {
		breaches, err := source.ListBreaches(request.Context())
		writeHIBPReply(writer, breaches, err)
	})
	return mux
}

func writeHIBPReply(writer http.ResponseWriter, breaches []model.Breach, err error) {
	if rateLimit, ok := errors.AsType[*breach.RateLimitError](err); ok {
		writer.Header().Set("Retry-After", strconv.Itoa(int(rateLimit.RetryAfter.Seconds())))
		writer.WriteHeader(http.StatusTooManyRequests)
		return
	}
	if err != nil {
		writer.WriteHeader(http.StatusServiceUnavailable)
		return
	}
	if len(breaches) == 0 {
		writer.WriteHeader(http.StatusNotFound)
		return
	}
	entries := make([]map[string]any, len(breaches))
	for index, listed := range breaches {
		entries[index] = map[string]any{
			"Name": listed.Name, "Title": listed.Title, "BreachDate": listed.BreachDate.Format(time.DateOnly),
			"AddedDate": listed.AddedDate, "ModifiedDate": listed.ModifiedDate, "PwnCount": listed.AccountCount,
			"Description": listed.Description, "DataClasses": listed.DataClasses,
			"IsVerified": listed.IsVerified, "IsSensitive": !listed.IsSearchable,
		}
	}
	_ = json.NewEncoder(writer).Encode(entries)
}
