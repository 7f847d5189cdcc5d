// Command dev runs the server on fakes and sample data, with a console that controls them. See docs/server.md.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"strings"
	"syscall"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"golang.org/x/sync/errgroup"

	"hearthwatch/server/internal/database"
	"hearthwatch/server/internal/mail"
	"hearthwatch/server/internal/provider/smtp"
	"hearthwatch/server/internal/server"
	"hearthwatch/server/test/fake"
	"hearthwatch/server/test/fixture"
	"hearthwatch/server/test/testdb"
)

const databaseConnections = 8

var (
	address           = flag.String("address", ":8080", "listen address of the API")
	consoleAddress    = flag.String("console-address", "127.0.0.1:8090", "loopback listen address of the console")
	temporaryDatabase = flag.Bool("temporary-database", false, "use a new database, drop it on exit, and run jobs only when the console asks")
)

func main() {
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM, syscall.SIGHUP)
	err := run(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context) (err error) {
	apiListener, consoleListener, err := openListeners()
	if err != nil {
		return err
	}
	databaseURL, dropDatabase, err := createDatabase(ctx)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, dropDatabase()) }()
	db, err := database.Open(ctx, databaseURL, databaseConnections)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close(db)) }()

	fakes := fixture.NewFakes()
	fakes.Mailbox.OnReceive = printMail
	smtpServer, err := fake.StartSMTPServer(fakes.Mailbox)
	if err != nil {
		return err
	}
	defer smtpServer.Close()

	dependencies := fakes.GetDependencies(db, slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})))
	dependencies.Watch.PublicURL = getLocalURL(apiListener)
	if dependencies.Mail, err = smtp.New(smtpServer.Config); err != nil {
		return err
	}
	app, err := server.New(dependencies)
	if err != nil {
		return err
	}
	console, err := newConsole(ctx, app, fakes)
	if err != nil {
		return err
	}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return server.ServeHTTP(ctx, apiListener, allowAnyOrigin(app.Handler)) })
	group.Go(func() error { return server.ServeHTTP(ctx, consoleListener, console.engine) })
	group.Go(func() error { return app.Queue.Serve(ctx) })
	if !*temporaryDatabase {
		group.Go(func() error { return app.Scheduler.Serve(ctx) })
	}
	fmt.Printf("ready api=%s console=%s\n", getLocalURL(apiListener), getLocalURL(consoleListener))
	return group.Wait()
}

func openListeners() (apiListener, consoleListener net.Listener, err error) {
	if apiListener, err = net.Listen("tcp", *address); err != nil {
		return nil, nil, fmt.Errorf("%w; stop whatever uses the port, or pass -address", err)
	}
	if consoleListener, err = net.Listen("tcp", *consoleAddress); err != nil {
		return nil, nil, fmt.Errorf("%w; stop whatever uses the port, or pass -console-address", err)
	}
	if !consoleListener.Addr().(*net.TCPAddr).IP.IsLoopback() {
		return nil, nil, fmt.Errorf("-console-address %q is not a loopback address, and the console has no authentication", *consoleAddress)
	}
	return apiListener, consoleListener, nil
}

func createDatabase(ctx context.Context) (databaseURL string, drop func() error, err error) {
	if *temporaryDatabase {
		return testdb.CreateTemporary(ctx)
	}
	return testdb.GetURL(), func() error { return nil }, testdb.CreateIfMissing(ctx)
}

func getLocalURL(listener net.Listener) string {
	local := *listener.Addr().(*net.TCPAddr)
	if local.IP.IsUnspecified() {
		local.IP = net.IPv4(127, 0, 0, 1)
	}
	return "http://" + local.String()
}

// allowAnyOrigin lets the app's browser preview call handler.
func allowAnyOrigin(handler http.Handler) http.Handler {
	config := cors.DefaultConfig()
	config.AllowAllOrigins = true
	config.AddAllowHeaders("Authorization")
	engine := gin.New()
	engine.Use(cors.New(config))
	engine.Any("/*path", gin.WrapH(handler))
	return engine
}

// printMail shows the first line of a mail, which is where a code is.
func printMail(message mail.Message) {
	firstLine, _, _ := strings.Cut(message.Body, "\n")
	fmt.Printf("mail to %s: %s\n", message.To, firstLine)
}
