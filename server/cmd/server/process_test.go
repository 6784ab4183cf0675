package main

import (
	"crypto/rand"
	"fmt"
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"storypole/server/internal/testkit"
)

// binaryDirectory is outside the checkout. It holds the binary, and is its working directory.
var binaryDirectory string

var buildBinary = sync.OnceValues(func() ([]byte, error) {
	return exec.Command("go", "build", "-o", binaryDirectory, ".").CombinedOutput()
})

func TestMain(m *testing.M) {
	var err error
	if binaryDirectory, err = os.MkdirTemp("", "storypole-server"); err != nil {
		panic(err)
	}
	defer os.RemoveAll(binaryDirectory)
	m.Run()
}

// process is the production binary, running.
type process struct {
	testkit.Endpoint

	command *exec.Cmd
}

// deployment is the settings that the processes of one test share.
type deployment struct {
	databaseURL string
	environment []string
}

func newDeployment(tb testing.TB) deployment {
	tb.Helper()
	databaseURL := testkit.CreateDatabase(tb)
	return deployment{databaseURL, []string{
		"DATABASE_URL=" + databaseURL,
		"REDIS_URL=" + testkit.GetRedisURL(),
		"JWT_SECRET=" + rand.Text() + rand.Text(),
		"PUBLIC_URL=https://api.storypole.test",
		"SMTP_URL=" + testkit.StartMailbox(tb).URL,
		"AUDIO_DIRECTORY=" + tb.TempDir(),
	}}
}

func (d deployment) newCommand(tb testing.TB, overrides ...string) *exec.Cmd {
	tb.Helper()
	output, err := buildBinary()
	require.NoError(tb, err, "%s", output)
	command := exec.CommandContext(tb.Context(), filepath.Join(binaryDirectory, "server"))
	command.Dir = binaryDirectory
	command.Env = slices.Concat(d.environment, overrides)
	return command
}

// startProcess returns once the process is healthy. The process is killed after the test.
func (d deployment) startProcess(tb testing.TB, overrides ...string) process {
	tb.Helper()
	command := d.newCommand(tb, overrides...)
	listener := testkit.Listen(tb)
	address := listener.Addr().(*net.TCPAddr)
	require.NoError(tb, listener.Close())
	command.Env = append(command.Env, fmt.Sprintf("PORT=%d", address.Port))

	started := process{testkit.Endpoint{URL: "http://" + address.String()}, command}
	if _, isTest := tb.(*testing.T); isTest {
		started.command.Stdout = tb.Output()
	}
	require.NoError(tb, started.command.Start())
	tb.Cleanup(func() { _ = started.command.Wait() })
	started.waitUntilHealthy(tb)
	return started
}

func (p process) waitUntilHealthy(tb testing.TB) {
	tb.Helper()
	testkit.WaitUntil(tb, "the server is healthy", func() bool {
		response, err := p.NewClient(tb).TrySend(http.MethodGet, "/healthz", nil)
		return err == nil && response.Status == http.StatusOK
	})
}

// pausedPush is a push that has written its rows and cannot commit until it is resumed.
type pausedPush struct {
	resume func()
	// status receives the response's status, or 0 if the connection broke.
	status chan int
}

// startPausedPush locks the table that a push writes after its rows.
func (d deployment) startPausedPush(t *testing.T, client *testkit.Client, mutations []testkit.Object) pausedPush {
	t.Helper()
	transaction, err := testkit.ConnectToDatabase(t, d.databaseURL).Begin(t.Context())
	require.NoError(t, err)
	_, err = transaction.Exec(t.Context(), "LOCK head_versions IN EXCLUSIVE MODE")
	require.NoError(t, err)

	push := pausedPush{resume: func() { require.NoError(t, transaction.Rollback(t.Context())) }, status: make(chan int, 1)}
	go func() {
		response, _ := client.TrySend(http.MethodPost, "/sync/push", testkit.BuildPush(mutations...))
		push.status <- response.Status
	}()
	testkit.WaitUntil(t, "the push waits for the lock", func() (isWaiting bool) {
		const query = `SELECT EXISTS (
			SELECT FROM pg_locks JOIN pg_database ON pg_database.oid = database
			WHERE datname = current_database() AND relation = 'head_versions'::regclass AND NOT granted)`
		require.NoError(t, transaction.QueryRow(t.Context(), query).Scan(&isWaiting))
		return isWaiting
	})
	return push
}
