version: '2'
run:
  build-tags: [interop, faults]
  allow-parallel-runners: true
linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - errname
    - errorlint
    - gocognit
    - intrange
    - misspell
    - nolintlint
    - revive
    - testifylint
    - unconvert
    - usestdlibvars
    - wastedassign
  settings:
    gocognit:
      min-complexity: 20
    nolintlint:
      require-explanation: true
      require-specific: true
    # Imports point one way: entry points, wiring, transport, domain packages, plumbing.
    depguard:
      rules:
        production:
          files: ['!$test', '!**/dev/**', '!**/testutil/**', '!**/databasetest/**', '!**/*test/*.go']
          deny:
            - {pkg: ringwell/dev, desc: stand-ins are for development and tests only}
            - {pkg: ringwell/internal/testutil, desc: test support is for tests only}
            - {pkg: ringwell/internal/database/databasetest, desc: test support is for tests only}
        domain:
          files: ['**/internal/**', '!$test', '!**/internal/app/**', '!**/internal/httpapi/**', '!**/internal/realtime/**', '!**/internal/apitypes/**', '!**/testutil/**']
          deny:
            - {pkg: ringwell/internal/app$, desc: only entry points import the wiring}
            - {pkg: ringwell/internal/httpapi, desc: domain packages do not import a transport}
            - {pkg: ringwell/internal/realtime, desc: domain packages publish through events.Bus}
            - {pkg: github.com/labstack/echo, desc: domain packages do not import a transport}
        plumbing:
          files: ['**/internal/apperror/*.go', '**/internal/clock/*.go', '**/internal/database/*.go', '**/internal/events/*.go', '**/internal/jobs/*.go']
          list-mode: lax
          allow: [ringwell/internal/apperror, ringwell/internal/clock, ringwell/internal/database, ringwell/internal/events, ringwell/internal/jobs, ringwell/internal/testutil]
          deny:
            - {pkg: ringwell/internal/, desc: plumbing does not import domain packages}
        call-state-machine:
          files: ['**/internal/call/*.go', '**/internal/call/pbx/*.go', '!$test']
          deny:
            - {pkg: github.com/pion/, desc: the call state machine reaches WebRTC through the media package}
            - {pkg: github.com/emiago/, desc: the call state machine reaches SIP through the trunk package}
  exclusions:
    rules:
      # The contract documents each operation.
      - {path: internal/httpapi/, linters: [revive], text: 'exported method'}
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [ringwell]
issues:
  max-issues-per-linter: 0
  max-same-issues: 0
