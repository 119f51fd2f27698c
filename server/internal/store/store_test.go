package store_test

import (
	"testing"

	"canthus/internal/storetest"
)

func TestMain(m *testing.M) {
	storetest.RunTests(m)
}
