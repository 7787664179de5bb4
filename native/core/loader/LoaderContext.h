#pragma once

#include "base/Wire.h"
#include "loader/FileSource.h"

namespace kb {

// What the Loader's parts share. A part takes a request by having a `handle` for it.
struct LoaderContext {
  FileSource& files;
  wire::Batch answers = {};
};

}  // namespace kb
