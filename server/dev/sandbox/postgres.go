package sandbox

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"hullkeep/server/internal/config"
	"hullkeep/server/internal/database"
)

// DefaultDatabaseURL is the development database, used when DATABASE_URL is not set.
const DefaultDatabaseURL = "postgres://postgres@127.0.0.1:5432/hullkeep_dev"

const sqlStateUnknownDatabase = "3D000"

// EnsureDatabase creates the database that databaseURL names, if it is missing.
func EnsureDatabase(ctx context.Context, databaseURL string) error {
	err := executeStatement(ctx, databaseURL, "SELECT 1")
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok && pgErr.Code == sqlStateUnknownDatabase {
		return executeDatabaseCommand(ctx, databaseURL, "CREATE DATABASE %s")
	}
	return err
}

// executeDatabaseCommand formats a statement with the database name of databaseURL,
// and runs it from the maintenance database of the same server.
func executeDatabaseCommand(ctx context.Context, databaseURL, statementFormat string) error {
	parsedURL, err := parseDatabaseURL(databaseURL)
	if err != nil {
		return err
	}
	name := pgx.Identifier{strings.TrimPrefix(parsedURL.Path, "/")}
	parsedURL.Path = "/postgres"
	return executeStatement(ctx, parsedURL.String(), fmt.Sprintf(statementFormat, name.Sanitize()))
}

func executeStatement(ctx context.Context, databaseURL, statement string) error {
	db, err := database.Open(ctx, config.Database{URL: databaseURL, MaxConnections: 1})
	if err != nil {
		return err
	}
	defer database.Close(db)
	if err := db.WithContext(ctx).Exec(statement).Error; err != nil {
		return fmt.Errorf("execute %s: %w", statement, err)
	}
	return nil
}

func parseDatabaseURL(databaseURL string) (*url.URL, error) {
	parsedURL, err := url.Parse(databaseURL)
	// A dbname parameter would override the path and point a sandbox at development data.
	if err != nil || parsedURL.Scheme == "" || parsedURL.Query().Has("dbname") {
		return nil, errors.New("DATABASE_URL must have the form postgres://user:password@host:port/database")
	}
	return parsedURL, nil
}
