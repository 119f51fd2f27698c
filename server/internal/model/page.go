package model

// Page is part of a list. Cursor continues the list after Items.
type Page[T any] struct {
	Items   []T
	Cursor  string
	HasMore bool
}
