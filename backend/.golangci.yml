version: '2'

run:
  build-tags: [faults, snapshot]

linters:
  default: standard
  enable: [bodyclose, depguard, errorlint, funlen, nilerr, noctx, rowserrcheck, sqlclosecheck, unconvert, unparam]
  settings:
    funlen: { lines: 60, statements: 40 }
    depguard:
      rules:
        features:
          files: ['**/internal/**', '!**/internal/httpapi/**', '!**/internal/openapi/**', '!**/internal/cli/**', '!**/internal/testenv/**', '!$test']
          deny:
            - { pkg: github.com/labstack/echo, desc: Only httpapi depends on Echo. }
            - { pkg: hoverspot/internal/openapi, desc: Only httpapi depends on the generated code. }
            - { pkg: hoverspot/internal/httpapi, desc: Imports point from httpapi to the feature packages. }
            - { pkg: hoverspot/internal/cli, desc: Imports point from cli to the feature packages. }
        httpapi:
          files: ['**/internal/httpapi/**', '!$test']
          deny:
            - { pkg: hoverspot/internal/cli, desc: Imports point from cli to httpapi. }
        migrations:
          files: ['**/internal/database/migrations/**']
          deny:
            - { pkg: hoverspot/, desc: A migration never refers to the live models. }
        production:
          files: ['!$test', '!**/internal/testenv/**']
          deny:
            - { pkg: hoverspot/internal/testenv, desc: Only tests use testenv. }
  exclusions:
    presets: [std-error-handling]

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [hoverspot]
