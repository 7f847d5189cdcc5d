//go:build faults

package faults

import (
	"context"
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/test/testprocess"
	"hearthwatch/server/test/testserver"
)

const (
	writerCount   = 8
	writeInterval = 10 * time.Millisecond
)

// load is several users who each keep renaming their profile to the next integer. Before each write they
// read the name back, which must be at least the last one that the server acknowledged.
type load struct {
	t    *testing.T
	stop func()

	mutex        sync.Mutex
	countsByCode map[api.ProblemCode]int
}

func startLoad(t *testing.T, process *testprocess.Process, providers *testprocess.Providers) *load {
	ctx, cancel := context.WithCancel(t.Context())
	var writers sync.WaitGroup
	l := &load{t: t, countsByCode: map[api.ProblemCode]int{}, stop: func() {
		cancel()
		writers.Wait()
	}}
	t.Cleanup(l.stop)
	for index := range writerCount {
		client := process.SignIn(providers, fmt.Sprintf("writer%d@example.com", index))
		profileID := client.AddOwnProfile("0")
		writers.Go(func() { l.write(ctx, client, profileID) })
	}
	l.waitForSuccesses()
	return l
}

func (l *load) write(ctx context.Context, client *testserver.Client, profileID uuid.UUID) {
	acknowledged := 0
	for next := 1; ctx.Err() == nil; next++ {
		time.Sleep(writeInterval)
		read := client.Send(http.MethodGet, "/overview", nil)
		if !l.record(read) {
			continue
		}
		stored, err := strconv.Atoi(testserver.Decode[api.Overview](read).Profiles[0].DisplayName)
		assert.NoError(l.t, err)
		assert.GreaterOrEqual(l.t, stored, acknowledged, "an acknowledged write was lost")

		if l.record(client.Send(http.MethodPut, "/profiles/"+profileID.String(), api.ProfileInput{DisplayName: strconv.Itoa(next)})) {
			acknowledged = next
		}
	}
}

func (l *load) record(response *testserver.Response) (isSuccess bool) {
	code := response.GetProblemCode()
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.countsByCode[code]++
	return code == ""
}

func (l *load) getSuccessCount() int {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.countsByCode[""]
}

// waitForSuccesses waits for 300 more successful requests.
func (l *load) waitForSuccesses() {
	expected := l.getSuccessCount() + 300
	testprocess.WaitUntil(l.t, "requests succeed", func() bool { return l.getSuccessCount() >= expected })
}

// finish stops the load, and requires that it met no problem other than allowed.
func (l *load) finish(allowed ...api.ProblemCode) {
	l.waitForSuccesses()
	l.stop()
	l.t.Logf("responses by problem code: %v", l.countsByCode)
	require.Subset(l.t, append(allowed, ""), slices.Collect(maps.Keys(l.countsByCode)))
}
