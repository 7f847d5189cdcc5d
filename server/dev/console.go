package main

import (
	"context"
	_ "embed"
	"encoding/json"
	"errors"
	"fmt"
	"html/template"
	"maps"
	"net/http"
	"slices"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm/clause"

	"hearthwatch/server/internal/server"
	"hearthwatch/server/test/fixture"
)

//go:embed console.html
var consolePage string

// console is the page and the JSON endpoints that control the fakes.
type console struct {
	app      *server.Server
	fakes    *fixture.Fakes
	engine   *gin.Engine
	controls []control
	// providers maps a provider's name to the function that makes it time out, or recover.
	providers map[string]func(isTimingOut bool)
}

// control is both a form on the page and a POST endpoint that takes its fields as a JSON object.
type control struct {
	Title  string
	Path   string
	Fields []field
	// Run returns the JSON response, or nil for an empty object.
	Run func(ctx context.Context, input input) (any, error)
}

// field is a text box, or a menu if it has Options. Default applies when the field is left out.
type field struct {
	Name    string
	Default string
	Options []string
}

// input holds each field of a control as text.
type input map[string]string

func newConsole(ctx context.Context, app *server.Server, fakes *fixture.Fakes) (*console, error) {
	c := &console{app: app, fakes: fakes, engine: gin.New(), providers: map[string]func(bool){}}
	c.engine.SetHTMLTemplate(template.Must(template.New("console").Parse(consolePage)))
	c.engine.GET("/", func(request *gin.Context) {
		request.HTML(http.StatusOK, "console", gin.H{
			"Now":      fakes.Clock.Now(),
			"Controls": c.controls,
			"Mail":     getNewestFirst(fakes.Mailbox.GetMessages()),
			"Pushes":   getNewestFirst(fakes.Pushes.GetPushes()),
		})
	})
	c.engine.GET("/mail", func(request *gin.Context) { request.JSON(http.StatusOK, fakes.Mailbox.GetMessages()) })
	c.engine.GET("/pushes", func(request *gin.Context) { request.JSON(http.StatusOK, fakes.Pushes.GetPushes()) })
	c.engine.GET("/rows", c.listRows)
	c.engine.GET("/metrics", gin.WrapH(app.Metrics.Handler()))

	c.setUpBreaches()
	if err := errors.Join(c.setUpSubscriptions(ctx), c.setUpFirms(ctx)); err != nil {
		return nil, fmt.Errorf("set up sample data: %w", err)
	}
	c.addServerControls()
	return c, nil
}

// addProvider lists a provider in the timeout control.
func (c *console) addProvider(name string, setTimingOut func(isTimingOut bool)) {
	c.providers[name] = setTimingOut
}

func (c *console) addControl(added control) {
	c.controls = append(c.controls, added)
	c.engine.POST(added.Path, func(request *gin.Context) {
		values, err := readInput(request, added.Fields)
		var response any
		if err == nil {
			response, err = added.Run(request.Request.Context(), values)
		}
		switch {
		case err != nil:
			request.JSON(http.StatusBadRequest, gin.H{"error": err.Error()})
		case response == nil:
			request.JSON(http.StatusOK, gin.H{})
		default:
			request.JSON(http.StatusOK, response)
		}
	})
}

// listRows responds with every row of every table, by table name. A bytea column is in hexadecimal.
func (c *console) listRows(request *gin.Context) {
	db := c.app.DB.WithContext(request.Request.Context())
	tables, err := db.Migrator().GetTables()
	rowsByTable := map[string]json.RawMessage{}
	for _, table := range tables {
		var rows string
		err = errors.Join(err, db.Raw("SELECT coalesce(json_agg(stored), '[]') FROM ? stored", clause.Table{Name: table}).Scan(&rows).Error)
		rowsByTable[table] = json.RawMessage(rows)
	}
	if err != nil {
		request.JSON(http.StatusInternalServerError, gin.H{"error": err.Error()})
		return
	}
	request.JSON(http.StatusOK, rowsByTable)
}

func readInput(request *gin.Context, fields []field) (input, error) {
	// Another site's page cannot send this content type without CORS, which the console does not allow.
	if request.ContentType() != gin.MIMEJSON {
		return nil, errors.New("Content-Type must be application/json")
	}
	var body map[string]any
	if err := request.ShouldBindJSON(&body); err != nil {
		return nil, fmt.Errorf("decode body: %w", err)
	}
	values := input{}
	for _, expected := range fields {
		value := expected.Default
		if given, isGiven := body[expected.Name]; isGiven {
			value = fmt.Sprint(given)
		}
		if len(expected.Options) > 0 && !slices.Contains(expected.Options, value) {
			return nil, fmt.Errorf("%s is %q, expected one of %v", expected.Name, value, expected.Options)
		}
		values[expected.Name] = value
		delete(body, expected.Name)
	}
	if len(body) > 0 {
		return nil, fmt.Errorf("unknown fields %v", slices.Sorted(maps.Keys(body)))
	}
	return values, nil
}

func getNewestFirst[Item any](items []Item) []Item {
	slices.Reverse(items)
	return items
}
