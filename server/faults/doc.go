// Package faults breaks a running deployment of real processes, and checks that every acknowledged
// message exists once and in order on every client. Its tests need Linux and the build tag faults.
package faults
