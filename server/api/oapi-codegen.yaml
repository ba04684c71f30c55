package: api
output: api.gen.go
generate:
  models: true
  chi-server: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  prefer-skip-optional-pointer: true
compatibility:
  always-prefix-enum-values: true
