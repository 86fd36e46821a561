package: apitypes
output: internal/apitypes/apitypes.gen.go
generate:
  models: true
  echo5-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  # Keeps the WebSocket payloads, which no operation references.
  skip-prune: true
  nullable-type: true
  name-normalizer: ToCamelCaseWithInitialisms
