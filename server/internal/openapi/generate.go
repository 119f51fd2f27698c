// Package openapi holds the types, the Gin routes and the handler interface that are generated from openapi.yaml.
package openapi

//go:generate go tool -modfile=../../tools/go.mod oapi-codegen -config config.yaml ../../openapi.yaml
