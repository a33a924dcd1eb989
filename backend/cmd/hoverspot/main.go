// Command hoverspot is the production server.
package main

import (
	"os"

	"hoverspot/internal/cli"
)

func main() {
	os.Exit(cli.Execute(cli.NewProductionOptions()))
}
