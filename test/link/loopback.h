#pragma once

#include <ifaddrs.h>
#include <net/if.h>

// Link announces itself on every network that it finds, and would change the tempo of anyone there.
inline bool hasOnlyLoopback() {
  ifaddrs* first = nullptr;
  if (getifaddrs(&first) != 0) return false;
  bool only = true;
  for (const ifaddrs* each = first; each; each = each->ifa_next) {
    if ((each->ifa_flags & (IFF_UP | IFF_LOOPBACK)) == IFF_UP) only = false;
  }
  freeifaddrs(first);
  return only;
}
