// Package process runs the production binary as a child process, on loopback.
package process

import (
	"context"
	"errors"
	"fmt"
	"io"
	"maps"
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"time"
)

// SecretKey is the SECRET_KEY of every server that this package starts.
const SecretKey = "abababababababababababababababababababababababababababababababab"

const (
	waitTimeout  = 3 * time.Minute
	pollInterval = 20 * time.Millisecond
)

// Binary is a built karwan command with its settings. It runs in Directory, outside the checkout.
type Binary struct {
	Directory   string
	Environment map[string]string
}

// Server is a running `karwan serve`.
type Server struct {
	URL     string
	Command *exec.Cmd
}

// BuildBinary compiles karwan into directory. environment adds to the settings that every server needs.
func BuildBinary(ctx context.Context, directory string, environment map[string]string) (Binary, error) {
	binary := Binary{Directory: directory, Environment: map[string]string{
		"PATH": os.Getenv("PATH"), "SECRET_KEY": SecretKey, "MAIL_FROM": "karwan@karwan.example", "STORAGE_DIR": "storage",
	}}
	maps.Copy(binary.Environment, environment)
	if output, err := exec.CommandContext(ctx, "go", "build", "-o", binary.getPath(), "karwan/cmd/karwan").CombinedOutput(); err != nil {
		return Binary{}, fmt.Errorf("build karwan: %w: %s", err, output)
	}
	return binary, nil
}

// NewCommand returns a command that runs karwan with arguments.
func (b Binary) NewCommand(arguments ...string) *exec.Cmd {
	command := exec.Command(b.getPath(), arguments...)
	command.Dir = b.Directory
	for name, value := range b.Environment {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}

// StartServer runs `karwan serve` on address and returns when it is healthy.
func (b Binary) StartServer(ctx context.Context, address string, log io.Writer) (*Server, error) {
	server := &Server{URL: "http://" + address, Command: b.NewCommand("serve")}
	server.Command.Env = append(server.Command.Env, "HTTP_ADDR="+address, "PUBLIC_URL="+server.URL)
	server.Command.Stderr = log
	if err := server.Command.Start(); err != nil {
		return nil, err
	}
	err := WaitUntil(ctx, "the server is healthy", func() bool {
		return Client{BaseURL: server.URL}.Call(ctx, http.MethodGet, "/healthz", nil, nil) == nil
	})
	if err != nil {
		return nil, errors.Join(err, server.Stop(os.Kill))
	}
	return server, nil
}

// Stop sends signal and waits for the process. The error is nil after a clean exit.
func (s *Server) Stop(signal os.Signal) error {
	return errors.Join(s.Command.Process.Signal(signal), s.Command.Wait())
}

func (b Binary) getPath() string {
	return filepath.Join(b.Directory, "karwan")
}

// FindFreeAddress returns a loopback address on which nothing listens.
func FindFreeAddress() (string, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return "", err
	}
	return listener.Addr().String(), listener.Close()
}

// WaitUntil polls condition until it holds, for at most three minutes.
func WaitUntil(ctx context.Context, description string, condition func() bool) error {
	ctx, cancel := context.WithTimeout(ctx, waitTimeout)
	defer cancel()
	for !condition() {
		if ctx.Err() != nil {
			return fmt.Errorf("wait until %s: %w", description, ctx.Err())
		}
		time.Sleep(pollInterval)
	}
	return nil
}
