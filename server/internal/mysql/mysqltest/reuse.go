package mysqltest

import (
	"context"
	"errors"
	"fmt"
	"os"
	"sync"
	"testing"

	driver "github.com/go-sql-driver/mysql"

	"rimwise/server/internal/mysql"
)

// reusable is nil unless RunWithDatabaseReuse runs the tests.
var reusable *databaseSet

// RunWithDatabaseReuse is the body of a TestMain. It lets OpenDatabase reset and reuse the database of a finished test,
// because creating and dropping the tables costs far more than a typical test does.
func RunWithDatabaseReuse(m *testing.M) {
	reusable = newDatabaseSet(getServerDSN())
	exitCode := m.Run()
	if err := reusable.dropAll(); err != nil {
		fmt.Fprintln(os.Stderr, "drop test databases:", err)
		exitCode = 1
	}
	os.Exit(exitCode)
}

// databaseSet lends each of its migrated databases to one test at a time.
type databaseSet struct {
	serverDSN string
	// getTemplate returns a database that is never lent, and so stays as the migrations left it.
	getTemplate func() (*driver.Config, error)

	mutex     sync.Mutex
	all, idle []*driver.Config
}

func newDatabaseSet(serverDSN string) *databaseSet {
	set := &databaseSet{serverDSN: serverDSN}
	set.getTemplate = sync.OnceValues(set.addDatabase)
	return set
}

func (s *databaseSet) acquireDatabase() (*driver.Config, error) {
	config := s.takeIdleDatabase()
	if config == nil {
		return s.addDatabase()
	}
	template, err := s.getTemplate()
	if err != nil {
		return nil, err
	}
	err = copyRows(template, config)
	if errors.Is(err, errSchemaMismatch) {
		return s.acquireDatabase() // A test altered this database's tables, so it is not lent again.
	}
	return config, err
}

func (s *databaseSet) takeIdleDatabase() (config *driver.Config) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if len(s.idle) > 0 {
		config, s.idle = s.idle[0], s.idle[1:]
	}
	return config
}

func (s *databaseSet) releaseDatabase(config *driver.Config) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.idle = append(s.idle, config)
}

func (s *databaseSet) addDatabase() (*driver.Config, error) {
	config, err := createDatabase(s.serverDSN)
	if err != nil {
		return nil, err
	}
	s.mutex.Lock()
	s.all = append(s.all, config)
	s.mutex.Unlock()
	return config, mysql.Migrate(context.Background(), config.FormatDSN())
}

func (s *databaseSet) dropAll() (err error) {
	for _, config := range s.all {
		err = errors.Join(err, dropDatabase(config))
	}
	return err
}
