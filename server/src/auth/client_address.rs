use std::net::{IpAddr, Ipv6Addr, SocketAddr};

use actix_web::HttpRequest;
use actix_web::http::header;

const IPV6_NETWORK_MASK: u128 = u128::MAX << 64;

/// Returns the subject of the per-IP limits: the client's IPv4 address or its IPv6 /64 network.
///
/// Each proxy appends its peer to `X-Forwarded-For`, so the header is read from right to left and
/// only while the previous hop is trusted. The client can forge the remaining entries.
pub fn get_client_network(request: &HttpRequest, trusted_proxies: &[IpAddr]) -> String {
    let Some(peer) = request.peer_addr() else {
        return String::new();
    };
    let header_values = request.headers().get_all(header::X_FORWARDED_FOR);
    let hops: Vec<&[u8]> = header_values
        .flat_map(|value| value.as_bytes().split(|byte| *byte == b','))
        .collect();

    let mut client = peer.ip().to_canonical();
    for hop in hops.into_iter().rev().map_while(parse_hop) {
        if !trusted_proxies.contains(&client) {
            break;
        }
        client = hop.to_canonical();
    }
    match client {
        IpAddr::V4(address) => address.to_string(),
        IpAddr::V6(address) => Ipv6Addr::from(address.to_bits() & IPV6_NETWORK_MASK).to_string(),
    }
}

/// Parses an address with or without a port.
fn parse_hop(hop: &[u8]) -> Option<IpAddr> {
    let text = str::from_utf8(hop).ok()?.trim();
    let parse_socket_address = || text.parse().map(|address: SocketAddr| address.ip());
    text.parse().or_else(|_| parse_socket_address()).ok()
}
