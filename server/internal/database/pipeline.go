package database

import (
	"context"
	"database/sql"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// transactionEndTimeout replaces the caller's context during a rollback, and during a commit with its queued statements.
// Cancelling a commit would hide whether it succeeded.
const transactionEndTimeout = 30 * time.Second

// Pipeline is a transaction whose queued statements share a round trip. BEGIN is sent with the
// first of them, and COMMIT with the last.
type Pipeline struct {
	// Tx flushes the queue before each of its own statements, so all statements run in the order of their calls.
	Tx *gorm.DB

	connection *sql.Conn
	queued     *pgx.Batch
}

// RunPipeline commits the statements of apply, or rolls them back when it returns an error or panics.
func RunPipeline(ctx context.Context, db *gorm.DB, apply func(*Pipeline) error) error {
	connection, err := acquireConnection(ctx, db)
	if err != nil {
		return err
	}
	pipeline := &Pipeline{Tx: db.WithContext(ctx), connection: connection, queued: &pgx.Batch{}}
	defer pipeline.releaseConnection()
	pipeline.Tx.Statement.ConnPool = flushingConnection{pipeline}

	pipeline.queued.Queue("BEGIN")
	if err := apply(pipeline); err != nil {
		return err
	}
	pipeline.queued.Queue("COMMIT").Exec(checkCommit)
	commitCtx, cancel := context.WithTimeout(context.Background(), transactionEndTimeout)
	defer cancel()
	return pipeline.sendQueued(commitCtx)
}

// checkCommit detects a transaction in which a statement failed and its error was ignored.
func checkCommit(tag pgconn.CommandTag) error {
	if tag.String() == "ROLLBACK" {
		return pgx.ErrTxCommitRollback
	}
	return nil
}

// QueueStatement leaves statement to the next flush, which reads its parameters and returns its error.
// A result callback runs after the whole flush, so its error cannot prevent a COMMIT in that flush.
func (p *Pipeline) QueueStatement(statement clause.Expr) *pgx.QueuedQuery {
	built := p.Tx.Raw("?", statement).Statement
	return p.queued.Queue(built.SQL.String(), built.Vars...)
}

// QueueWrite queues the statement that buildStatement returns for rows, unless rows is empty.
func QueueWrite[Row any](pipeline *Pipeline, buildStatement func([]*Row) clause.Expr, rows []*Row) {
	if len(rows) > 0 {
		pipeline.QueueStatement(buildStatement(rows))
	}
}

// QueueQuery makes the next flush store the rows of query in result. Each column needs a field of Row.
func QueueQuery[Row any](pipeline *Pipeline, query clause.Expr, result *[]*Row) {
	pipeline.QueueStatement(query).Query(func(rows pgx.Rows) (err error) {
		*result, err = pgx.CollectRows(rows, pgx.RowToAddrOfStructByNameLax[Row])
		return err
	})
}

// LoadRows is QueueQuery with a flush.
func LoadRows[Row any](pipeline *Pipeline, query clause.Expr) (rows []*Row, err error) {
	QueueQuery(pipeline, query, &rows)
	err = pipeline.Flush()
	return rows, err
}

// Flush runs the queued statements. An error ends the transaction, and every later statement fails.
func (p *Pipeline) Flush() error {
	return p.sendQueued(p.Tx.Statement.Context)
}

func (p *Pipeline) sendQueued(ctx context.Context) error {
	if p.queued.Len() == 0 {
		return ctx.Err() // The driver would report a cancelled context as a bad connection.
	}
	err := runOnDriverConnection(p.connection, func(driver *pgx.Conn) error { return driver.SendBatch(ctx, p.queued).Close() })
	p.queued = &pgx.Batch{}
	if err != nil {
		p.releaseConnection()
	}
	return err
}

// releaseConnection rolls back an open transaction. The pool discards a connection on which that fails.
func (p *Pipeline) releaseConnection() {
	_ = runOnDriverConnection(p.connection, func(driver *pgx.Conn) error {
		const idleStatus = 'I'
		if driver.PgConn().TxStatus() == idleStatus {
			return nil
		}
		ctx, cancel := context.WithTimeout(context.Background(), transactionEndTimeout)
		defer cancel()
		_, err := driver.Exec(ctx, "ROLLBACK")
		return err
	})
	_ = p.connection.Close()
}

// flushingConnection implements gorm.ConnPool. It has no BeginTx, so GORM refuses a nested transaction.
type flushingConnection struct {
	*Pipeline
}

func (c flushingConnection) PrepareContext(ctx context.Context, query string) (*sql.Stmt, error) {
	if err := c.Flush(); err != nil {
		return nil, err
	}
	return c.connection.PrepareContext(ctx, query)
}

func (c flushingConnection) ExecContext(ctx context.Context, query string, arguments ...any) (sql.Result, error) {
	if err := c.Flush(); err != nil {
		return nil, err
	}
	return c.connection.ExecContext(ctx, query, arguments...)
}

func (c flushingConnection) QueryContext(ctx context.Context, query string, arguments ...any) (*sql.Rows, error) {
	if err := c.Flush(); err != nil {
		return nil, err
	}
	return c.connection.QueryContext(ctx, query, arguments...)
}

func (c flushingConnection) QueryRowContext(ctx context.Context, query string, arguments ...any) *sql.Row {
	_ = c.Flush() // After a failure, the row holds sql.ErrConnDone.
	return c.connection.QueryRowContext(ctx, query, arguments...)
}
