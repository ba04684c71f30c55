module rimwise/server

go 1.26.8
