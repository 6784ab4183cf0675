package testkit

import (
	"context"
	"io"
	"net"
	"sync"
	"testing"
)

// Proxy forwards a loopback port to PostgreSQL or Redis, so that a test can simulate an outage.
type Proxy struct {
	// URL is the service's URL with the proxy's address.
	URL string

	mutex        sync.Mutex
	isStopped    bool
	refusedCount int
	connections  []net.Conn
}

// StartProxy starts forwarding to the host and port of serviceURL.
func StartProxy(tb testing.TB, serviceURL string) *Proxy {
	tb.Helper()
	listener := Listen(tb)
	proxyURL := ParseURL(tb, serviceURL)
	serviceAddress := proxyURL.Host
	proxyURL.Host = listener.Addr().String()
	proxy := &Proxy{URL: proxyURL.String()}

	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			proxy.forwardConnection(client, serviceAddress)
		}
	}()
	tb.Cleanup(func() {
		_ = listener.Close()
		proxy.Stop()
	})
	return proxy
}

// Stop drops every connection, and drops new ones until Resume.
func (p *Proxy) Stop() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isStopped = true
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.connections = nil
}

// Resume forwards new connections again.
func (p *Proxy) Resume() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isStopped = false
}

// CountRefusedConnections returns the number of connections that arrived while the proxy was stopped.
func (p *Proxy) CountRefusedConnections() int {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.refusedCount
}

func (p *Proxy) forwardConnection(client net.Conn, serviceAddress string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isStopped {
		p.refusedCount++
		_ = client.Close()
		return
	}
	service, err := new(net.Dialer).DialContext(context.Background(), "tcp", serviceAddress)
	if err != nil {
		_ = client.Close()
		return
	}
	p.connections = append(p.connections, client, service)
	go copyAndClose(client, service)
	go copyAndClose(service, client)
}

func copyAndClose(destination, source net.Conn) {
	_, _ = io.Copy(destination, source)
	_ = destination.Close()
}
